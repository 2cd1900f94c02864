import { defineTour } from './support/screens';

defineTour('Reminders', async (app, captureScreen) => {
  await app.openPreview({ dataset: 'sample', notificationPermission: 'denied' });
  await app.openTab('Reminders');
  await captureScreen('reminders');

  await app.pressControl('Snooze 7 days');
  await app.pressControl(/Snoozed/);
  await captureScreen('reminder-editor');
  await app.pressControl('Mark done');
  await captureScreen('reminders-completed');

  await app.pressControl('New reminder');
  await app.chooseOption('Repeat', 'Every few months');
  await app.pressControl('Save');
  await captureScreen('reminder-editor-errors');
  await app.pressControl(/^Linked to/);
  await captureScreen('reminder-editor-link');
});

defineTour('Reminders without any', async (app, captureScreen) => {
  await app.openPreview({ dataset: 'empty' });
  await app.pressControl('Skip');
  await app.typeText('Collection name', 'Watches');
  await app.pressControl('Create collection');
  await app.openTab('Reminders');
  await captureScreen('reminders-empty');
});
