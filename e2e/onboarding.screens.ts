import { defineTour } from './support/screens';

defineTour('Onboarding', async (app, captureScreen) => {
  await app.openPreview({ dataset: 'empty' });
  await captureScreen('onboarding-privacy');
  await app.pressControl('Continue');
  await captureScreen('onboarding-values');
  await app.pressControl('Continue');
  await captureScreen('onboarding-free-plan');
  await app.pressControl('Continue');
  await captureScreen('onboarding-name');

  await app.pressControl('Create collection');
  await captureScreen('onboarding-name-error');

  await app.page.evaluate(() => (window.vitrineFakes.disk.availableByteCount = 0));
  await app.pressControl('Watches', 'radio');
  await app.pressControl('Create collection');
  await captureScreen('onboarding-disk-full');
});
