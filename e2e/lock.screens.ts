import { defineTour } from './support/screens';

defineTour('Lock Gate', async (app, captureScreen) => {
  const setAuthenticationResult = (result) =>
    app.page.evaluate((value) => (window.vitrineFakes.authentication.result = value), result);

  await app.openPreview({ dataset: 'sample' });
  await app.openTab('Settings');
  await setAuthenticationResult('noPasscode');
  await app.pressControl('App lock', 'switch');
  await captureScreen('lock-needs-passcode');
  await app.pressControl('OK');

  await setAuthenticationResult('success');
  await app.pressControl('App lock', 'switch');
  await captureScreen('settings-lock-on');

  await app.openPreview({ authentication: 'failing' });
  await captureScreen('lock-gate');
  await setAuthenticationResult('noPasscode');
  await app.pressControl('Retry');
  await captureScreen('lock-passcode-removed');
});
