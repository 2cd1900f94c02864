import type { AppPage } from './support/AppPage';
import { defineTour } from './support/screens';

async function openReport(app: AppPage, menuItemName: RegExp) {
  await app.pressControl('More');
  await app.pressControl(menuItemName);
}

async function waitForReport(app: AppPage) {
  await app.getControl('Share / Save').waitFor();
}

async function setPrinterBehavior(app: AppPage, behavior: 'succeed' | 'fail' | 'hang') {
  await app.page.evaluate((value) => void (window.vitrineFakes.printer.behavior = value), behavior);
}

defineTour('Report Preview', async (app, captureScreen) => {
  await app.openPreview({ dataset: 'sample', billing: 'plus' });
  await app.pressControl(/^Watches/);
  await openReport(app, /^Inventory PDF/);
  await waitForReport(app);
  await captureScreen('report-inventory');
  await app.pressControl('Report options');
  await captureScreen('report-options-inventory');
  await app.pressControl('Done');
  await app.getControl('Done').waitFor({ state: 'hidden' });
  await app.pressControl('Close');

  await app.pressControl(/^Field chronograph/);
  await app.getControl('Timeline', 'tab').waitFor();
  await openReport(app, /^Provenance PDF/);
  await waitForReport(app);
  await captureScreen('report-provenance');
  await app.pressControl('Report options');
  await app.getControl('Buyer’s copy', 'switch').click();
  await captureScreen('report-options-provenance');
  await app.pressControl('Done');
  await waitForReport(app);
  await captureScreen('report-buyers-copy');
});

defineTour('Report Preview states', async (app, captureScreen) => {
  await app.openPreview({ dataset: 'sample', billing: 'plus' });
  await app.pressControl(/^Watches/);
  await setPrinterBehavior(app, 'fail');
  await openReport(app, /^Inventory PDF/);
  await app.getControl('Retry').waitFor();
  await captureScreen('report-failed');

  await setPrinterBehavior(app, 'succeed');
  await app.page.evaluate(() => window.vitrineFakes.files.deleteDirectory('documents/photos'));
  await app.pressControl('Retry');
  await waitForReport(app);
  await captureScreen('report-missing-photos');
  await app.pressControl('Close');

  await setPrinterBehavior(app, 'hang');
  await openReport(app, /^Inventory PDF/);
  await app.getText(/^Writing/).waitFor();
  await captureScreen('report-progress');

  await app.page.evaluate(() => {
    window.vitrineFakes.billing.mode = 'lapsed';
    window.vitrineFakes.billing.emitUpdate();
  });
  await app.pressControl('Report options');
  await app.pressControl('A4', 'radio');
  await app.pressControl('Done');
  await app.getText('PDF reports need Plus').waitFor();
  await captureScreen('report-needs-plus');
});

defineTour('Split report', async (app, captureScreen) => {
  await app.openPreview({ dataset: 'sample', billing: 'plus' });
  // With oversized thumbnails the first page fills a part, so the receipts start a second one.
  await app.page.evaluate(() => {
    const { files } = window.vitrineFakes;
    const { getByteCount } = files;
    files.getByteCount = (path) => (path.includes('thumbnails') ? 2_000_000 : getByteCount(path));
  });
  await app.pressControl(/^Watches/);
  await openReport(app, /^Inventory PDF/);
  await app.pressControl('Report options');
  await app.getControl('Include receipts', 'switch').click();
  await app.pressControl('Done');
  await app.pressControl('Part 2', 'radio');
  await app.page.frameLocator('iframe').getByText('PART 2 OF').first().waitFor();
  await captureScreen('report-parts');
});

defineTour('Loss report', async (app, captureScreen) => {
  await app.openPreview({ dataset: 'sample', billing: 'plus' });
  await app.openTab('Settings');
  await app.pressControl(/^Report a loss/);
  await app.pressControl('Save');
  await captureScreen('loss-no-items');

  await app.pressControl(/^Choose items/);
  await captureScreen('loss-picker-unselected');
  await app.pressControl(/^Blue diver/, 'checkbox');
  await app.pressControl(/^Field chronograph/, 'checkbox');
  await app.pressControl(/^Emerald pendant/, 'checkbox');
  await captureScreen('loss-picker');
  await app.pressControl('Done');
  await app.typeText('What happened', 'Taken from the bedroom safe during a break-in.');
  await app.typeText('Police reference', 'CR-27-00418');
  await captureScreen('loss-form');

  await app.pressControl('Save');
  await app.pressControl('Mark lost or stolen');
  await captureScreen('loss-saved');
  await app.pressControl('Create loss PDF');
  await waitForReport(app);
  await captureScreen('report-loss');
});

defineTour('Empty inventory', async (app, captureScreen) => {
  await app.openPreview({ dataset: 'empty', billing: 'plus' });
  await app.pressControl('Skip');
  await app.typeText('Collection name', 'Watches');
  await app.pressControl('Create collection');
  await app.pressControl(/^Watches/);
  await openReport(app, /^Inventory PDF/);
  await app.getText('No items to list').waitFor();
  await captureScreen('report-empty');
});
