import { REPORT_DISCLAIMER } from '../../core/reports/layout/pageFrame';
import { createLotDataset } from '../../dev/data/reportDatasets';
import { getPageTexts } from '../../dev/testing/generateTestReport';
import { pressControl, renderApp } from '../../dev/testing/renderApp';

test('acceptance 7: Inventory PDF on Plus', async () => {
  const { sharing } = await renderApp({ dataset: createLotDataset(3), billing: 'plus' });
  await pressControl(/^Watches/);
  await pressControl('More');

  await pressControl(/^Inventory PDF/);
  await pressControl('Share / Save');

  const pageTexts = getPageTexts(new TextDecoder().decode(sharing.sharedFiles[0]?.bytes));
  expect(pageTexts).toEqual([expect.stringContaining(REPORT_DISCLAIMER)]);
  expect(pageTexts[0]).toMatch(/Lot 1[^]*SN-1-X[^]*Lot 2[^]*SN-2-X[^]*Lot 3[^]*SN-3-X/);
  expect(pageTexts[0]).toContain('Items owned\n3\nDeclared total, USD\n300.00');
});
