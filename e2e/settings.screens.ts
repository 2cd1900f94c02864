import { defineTour } from './support/screens';

defineTour('Settings', async (app, captureScreen) => {
  await app.openPreview({ dataset: 'sample' });
  await app.openTab('Settings');
  await captureScreen('settings');

  await app.pressControl(/Default currency/);
  await captureScreen('settings-currency');
  await app.typeText('Search currencies', 'no such currency');
  await captureScreen('settings-currency-no-match');
  await app.pressControl('Close');

  await app.pressControl('About Vitrine');
  await captureScreen('about');
});
