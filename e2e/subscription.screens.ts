import type { BillingMode } from '../dev/fakeBilling';
import type { AppPage } from './support/AppPage';
import { defineTour } from './support/screens';

function setBillingMode(app: AppPage, billingMode: BillingMode) {
  return app.page.evaluate((mode) => void (window.vitrineFakes.billing.mode = mode), billingMode);
}

defineTour('Paywall', async (app, captureScreen) => {
  await app.openPreview({ dataset: 'sample', billing: 'free' });
  await app.pressControl('New collection');
  await captureScreen('paywall');

  await app.pressControl('Terms');
  await captureScreen('legal-terms');
  await app.pressControl('Back');
  await app.pressControl('Privacy');
  await captureScreen('legal-privacy');
  await app.pressControl('Back');

  await app.pressControl('Restore');
  await captureScreen('paywall-nothing-to-restore');
  await setBillingMode(app, 'pending');
  await app.pressControl('Subscribe');
  await captureScreen('paywall-pending');
  await setBillingMode(app, 'delayed');
  await app.pressControl('Subscribe');
  await captureScreen('paywall-purchasing');
});

defineTour('Plan card and an unavailable store', async (app, captureScreen) => {
  await app.openPreview({ dataset: 'sample', billing: 'lapsed' });
  await app.openTab('Settings');
  await captureScreen('plan-lapsed');

  await setBillingMode(app, 'offline');
  await app.pressControl('Renew');
  await captureScreen('paywall-unavailable');
  await setBillingMode(app, 'delayed');
  await app.pressControl('Retry');
  await captureScreen('paywall-loading');

  await setBillingMode(app, 'plus');
  await app.pressControl('Restore');
  await captureScreen('plan-plus');
});
