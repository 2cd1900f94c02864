// Generates reports with the app's core, prints them with Chromium, and checks the printed pages.

import { readFileSync, writeFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import type { ReportRequest } from '../constants/routes';
import type { ReportOptions } from '../core/reports/reportOptions';
import type { Dataset } from '../core/storage/records';
import {
  createLongTextDataset,
  createLotDataset,
  LONG_TEXTS,
  TWELVE_CURRENCIES,
} from '../dev/data/reportDatasets';
import {
  createReportCore,
  INVENTORY_REQUEST,
  PROVENANCE_REQUEST,
} from '../dev/testing/generateTestReport';
import { expect, test } from './support/fixtures';
import { assertCompletePages, type PrintedPdf, printToPdf } from './support/printedPdf';

const PICTURE_BASE64 = readFileSync('dev/data/pictures/chronograph.jpg', 'base64');
const LONG_DATASET = createLongTextDataset();
const LOSS_REQUEST: ReportRequest = {
  kind: 'loss',
  itemIds: LONG_DATASET.items.map(({ id }) => id),
  date: '2027-01-05',
  account: LONG_TEXTS.eventNotes,
  reference: 'R'.repeat(200),
};

/** The fake image service does not scale, so the photo files are thumbnails already. */
async function createThumbnailBytes(page: Page) {
  await page.setContent(`<img width="360" src="data:image/jpeg;base64,${PICTURE_BASE64}">`);
  return page.locator('img').screenshot({ type: 'jpeg', quality: 70 });
}

async function printDataset(
  page: Page,
  dataset: Dataset,
  request: ReportRequest,
  options?: Partial<ReportOptions>,
) {
  const photoBytes = await createThumbnailBytes(page);
  const { printReport } = await createReportCore(dataset, { photoBytes });
  const { report, html } = await printReport(request, options);
  writeFileSync(test.info().outputPath('report.html'), html);
  const pdf = await printToPdf(page, html);
  expect(report.parts.map(({ pageCount }) => pageCount)).toEqual([pdf.pages.length]);
  return pdf;
}

/** Removes white space, which wrapping changes, and the labels of continued blocks. */
function compactText(text: string) {
  return text.replace(/^Continued: .*$/gm, '').replace(/\s/g, '');
}

function assertPrinted(pdf: PrintedPdf, expectedTexts: string[]) {
  const printedText = compactText(pdf.text);
  const lostTexts = expectedTexts.filter((text) => !printedText.includes(compactText(text)));
  expect(lostTexts.map((text) => text.slice(0, 40))).toEqual([]);
}

function countImages({ pages }: PrintedPdf) {
  return pages.reduce((sum, { imageCount }) => sum + imageCount, 0);
}

for (const itemCount of [1, 25]) {
  test(`PDF cut-off: ${itemCount} items print no blank page or split photo`, async ({ page }) => {
    const pdf = await printDataset(page, createLotDataset(itemCount), INVENTORY_REQUEST);

    assertCompletePages(pdf);
    // A photo across a page break would be drawn on both pages.
    expect(countImages(pdf)).toBe(itemCount);
  });
}

test('Large report: one PDF lists 300 items with photos and their total', async ({ page }) => {
  const dataset = createLotDataset(300);

  const pdf = await printDataset(page, dataset, INVENTORY_REQUEST);

  assertCompletePages(pdf);
  assertPrinted(pdf, [...dataset.items.map(({ serialNumber }) => `${serialNumber}`), '30,000.00']);
  expect(countImages(pdf)).toBe(300);
});

test('prints on A4 paper', async ({ page }) => {
  const pdf = await printDataset(page, createLotDataset(8), INVENTORY_REQUEST, { paperSize: 'a4' });

  expect(pdf.pages[0]).toMatchObject({
    widthPt: expect.closeTo(595, 0),
    heightPt: expect.closeTo(842, 0),
  });
});

const LONG_CASES = [
  { request: INVENTORY_REQUEST, notes: [] },
  {
    request: PROVENANCE_REQUEST,
    notes: [LONG_TEXTS.description, LONG_TEXTS.conditionNotes, LONG_TEXTS.eventNotes],
  },
  {
    request: LOSS_REQUEST,
    notes: [LONG_TEXTS.description, LONG_TEXTS.conditionNotes, LONG_TEXTS.eventNotes],
  },
];

for (const { request, notes } of LONG_CASES) {
  for (const paperSize of ['letter', 'a4'] as const) {
    test(`${request.kind} on ${paperSize} clips and loses no long text`, async ({ page }) => {
      const options = { paperSize, ownerName: 'O'.repeat(200), includesReceipts: true };

      const pdf = await printDataset(page, LONG_DATASET, request, options);

      assertCompletePages(pdf);
      const { title, serialNumber, cyrillic, script } = LONG_TEXTS;
      assertPrinted(pdf, [title, serialNumber, cyrillic, script, 'After the gap', ...notes]);
    });
  }
}

test('prints every line of CJK and right-to-left text', async ({ page }) => {
  const { text } = await printDataset(page, LONG_DATASET, PROVENANCE_REQUEST);

  // Text extraction reorders right-to-left runs, so a letter that occurs once a phrase is counted.
  expect(text.match(/瓷/g)).toHaveLength(12);
  expect(text.match(/פ/g)).toHaveLength(12);
});

test('prints the total of each of 12 currencies on one line', async ({ page }) => {
  const { pages } = await printDataset(page, LONG_DATASET, INVENTORY_REQUEST);

  for (const currency of TWELVE_CURRENCIES) {
    expect(pages[0]?.text).toContain(`Declared total, ${currency}\n999,999,999.99`);
  }
});
