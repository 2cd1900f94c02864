import { expect, test } from './support/fixtures';
import { addFromLibrary, buildJpeg } from './support/images';
import { assertCompletePages, printToPdf, readPreviewHtml } from './support/printedPdf';

const ITEMS = [
  { title: 'Dive watch', serialNumber: 'DW-0071', amount: '1400' },
  { title: 'Dress watch', serialNumber: '88 120', amount: '265.50' },
  { title: 'Pocket watch', serialNumber: 'P1890', amount: '$12,480.50' },
];

async function addItem(app, { title, serialNumber, amount }) {
  await app.pressControl('Add item');
  await addFromLibrary(app, [
    await buildJpeg(app.page, { name: 'photo.jpg', colors: ['teal', 'gold'] }),
  ]);
  await app.typeText('Title', title);
  await app.typeText('Serial number', serialNumber);
  await app.pressControl('Save');
  await app.pressControl('Add value');
  await app.typeText('Amount', amount);
  await app.pressControl('Save');
  await expect(app.getText(/^Declared by you/)).toBeVisible();
  await app.pressControl('Back');
}

test('a new user catalogs three items and, after a reload, prints their inventory', async ({
  app,
  page,
}) => {
  await app.openPreview({ dataset: 'empty', billing: 'plus' });
  await app.pressControl('Skip');
  await app.typeText('Collection name', 'Watches');
  await app.pressControl('Create collection');
  await app.pressControl(/^Watches/);
  for (const item of ITEMS) await addItem(app, item);

  await app.openPreview({ billing: 'plus' });
  await app.pressControl(/^Watches/);
  await app.pressControl('More');
  await app.pressControl('Inventory PDF');
  const pdf = await printToPdf(page, await readPreviewHtml(page));

  assertCompletePages(pdf);
  expect(pdf.pages).toMatchObject([{ imageCount: 3 }]);
  for (const { serialNumber } of ITEMS) expect(pdf.text).toContain(serialNumber);
  expect(pdf.text).toContain('14,146.00');
});
