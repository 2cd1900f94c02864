import { expect, test } from './support/fixtures';
import { assertCompletePages, printToPdf, readPreviewHtml } from './support/printedPdf';

test('acceptance 7: Inventory PDF on Plus', async ({ app, page }) => {
  await app.openPreview({ dataset: 'empty', billing: 'plus' });
  await app.pressControl('Skip');
  await app.typeText('Collection name', 'Watches');
  await app.pressControl('Create collection');
  await app.pressControl(/^Watches/);
  for (const lotNumber of [1, 2, 3]) {
    await app.pressControl('Add item');
    await app.typeText('Title', `Lot ${lotNumber}`);
    await app.typeText('Serial number', `SN-${lotNumber}-X`);
    await app.typeText('Acquisition date', '2021-03-04');
    await app.typeText('Price', `${lotNumber}00`);
    await app.pressControl('Save');
    await app.getControl('Timeline', 'tab').waitFor();
    await app.pressControl('Back');
  }

  await app.getControl('Timeline', 'tab').waitFor({ state: 'hidden' });
  await app.pressControl('More');
  await app.pressControl(/^Inventory PDF/);
  const pdf = await printToPdf(page, await readPreviewHtml(page));

  expect(pdf.text).toMatch(/Lot 1[^]*SN-1-X[^]*Lot 2[^]*SN-2-X[^]*Lot 3[^]*SN-3-X/);
  expect(pdf.text).toMatch(/Items owned\s3\sDeclared total, USD\s600\.00/);
  assertCompletePages(pdf);
});

test.describe('with the sample data', () => {
  test.beforeEach(async ({ app }) => {
    await app.openPreview({ dataset: 'sample', billing: 'plus' });
    await app.pressControl(/^Watches/);
    await app.pressControl(/^Field chronograph/);
    await app.getControl('Timeline', 'tab').waitFor();
    await app.pressControl('More');
  });

  test('the preview shows the HTML that the printer received', async ({ app, page }) => {
    await app.pressControl(/^Provenance PDF/);

    const html = await readPreviewHtml(page);

    expect(await page.evaluate(() => window.vitrineFakes.printer.lastRequest?.html)).toBe(html);
  });

  test('a saved loss opens its PDF', async ({ app, page }) => {
    await app.pressControl(/^Mark lost or stolen/);
    await app.typeText('Police reference', 'CR-418');
    await app.pressControl('Save');
    await app.pressControl('Mark lost or stolen');
    await app.getText('1 item marked lost or stolen').waitFor();

    await app.pressControl('Create loss PDF');

    const pdf = await printToPdf(page, await readPreviewHtml(page));
    expect(pdf.text).toMatch(/CR-418[^]*Field chronograph[^]*Receipt 1/);
    assertCompletePages(pdf);
  });
});
