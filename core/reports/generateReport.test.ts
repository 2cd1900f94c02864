import { DEFAULT_ITEM_ID } from '../../dev/data/builders';
import { createLongTextDataset, createLotDataset } from '../../dev/data/reportDatasets';
import { createFakeJpeg } from '../../dev/fakes/fakeImages';
import { GERMAN_LOCALE } from '../../dev/fakes/fakeSystem';
import {
  createReportCore,
  DEFAULT_REPORT_OPTIONS,
  getPageTexts,
  INVENTORY_REQUEST,
  PROVENANCE_REQUEST,
} from '../../dev/testing/generateTestReport';
import { AbortError, TimeoutError } from '../../utils/async';
import { StorageFullError } from '../storage/diskSpace';
import { REPORT_DIRECTORY } from '../storage/temporaryFiles';
import { generateReport, type ReportProgress } from './generateReport';
import { PRINT_TIMEOUT_MS } from './printQueue';
import { MAX_PART_BYTE_COUNT, MAX_PART_PAGE_COUNT } from './reportParts';

/** 60 items with this photo need two parts. */
const LARGE_PHOTO_BYTES = createFakeJpeg('x'.repeat(150_000));

afterEach(() => jest.useRealTimers());

test.each([
  [INVENTORY_REQUEST, 'inventoryPdf'],
  [PROVENANCE_REQUEST, 'provenancePdf'],
  [
    { kind: 'loss' as const, itemIds: [DEFAULT_ITEM_ID], date: '2027', account: '', reference: '' },
    'lossPdf',
  ],
])('refuses %j without Plus', async (request, reason) => {
  const { printReport } = await createReportCore(createLongTextDataset(), { billing: 'free' });

  await expect(printReport(request)).rejects.toMatchObject({ reason });
});

test('names the file after the report, its subject and the date', async () => {
  const { printReport } = await createReportCore(createLotDataset(1));

  const { report } = await printReport(INVENTORY_REQUEST);

  expect(report.parts[0]?.path).toMatch(
    /^cache\/reports\/[^/]+\/vitrine-inventory-watches-2027-01-11\.pdf$/,
  );
});

test('uses A4 outside the regions of US Letter', async () => {
  const { printReport, services } = await createReportCore(createLotDataset(1), {
    locale: GERMAN_LOCALE,
  });

  await printReport(INVENTORY_REQUEST);

  expect(services.printer.lastRequest).toMatchObject({ widthPt: 595, heightPt: 842 });
});

test('escapes record text', async () => {
  const { printReport } = await createReportCore(createLongTextDataset());

  const { html } = await printReport(INVENTORY_REQUEST, { ownerName: '</p><script>' });

  expect(html).toContain('&lt;script&gt;');
  expect(html).not.toContain('<script');
});

describe('photos', () => {
  test('Missing PDF images: inlines the photo and refers to no URL', async () => {
    const { printReport } = await createReportCore(createLotDataset(1));

    const { html } = await printReport(INVENTORY_REQUEST);

    expect(html).toContain('src="data:image/jpeg;base64,/9j/');
    expect(html).not.toMatch(/:\/\/|url\(|href=/);
  });

  test('scales full-size photos to at most 1,200 px', async () => {
    const { printReport, services } = await createReportCore(createLongTextDataset());

    await printReport(PROVENANCE_REQUEST);

    expect(services.images.requests.map(({ maxSidePx }) => maxSidePx)).toEqual(Array(4).fill(1200));
  });

  test('reuses the cached thumbnails for an inventory', async () => {
    const { printReport, services } = await createReportCore(createLotDataset(1));

    await printReport(INVENTORY_REQUEST);
    await printReport(INVENTORY_REQUEST);

    expect(services.images.requests).toMatchObject([{ maxSidePx: 400 }]);
  });

  test('prints a placeholder for a missing file', async () => {
    const { printReport, services } = await createReportCore(createLotDataset(2));
    services.files.deleteFile('documents/photos/lot-1.jpg');

    const { report, text } = await printReport(INVENTORY_REQUEST);

    expect(text).toContain('Photo missing\nLot 1');
    expect(report.missingPhotoCount).toBe(1);
  });

  test('counts an undecodable file as missing', async () => {
    const photoBytes = Uint8Array.of(1, 2, 3);
    const { printReport } = await createReportCore(createLotDataset(1), { photoBytes });

    expect((await printReport(INVENTORY_REQUEST)).report.missingPhotoCount).toBe(1);
  });

  test('fails on a full disk rather than print placeholders', async () => {
    const { printReport, services } = await createReportCore(createLotDataset(1));
    services.disk.availableByteCount = 0;

    await expect(printReport(INVENTORY_REQUEST)).rejects.toThrow(StorageFullError);
  });

  test('deletes the scaled copies after printing', async () => {
    const { printReport, services } = await createReportCore(createLongTextDataset());

    const { report } = await printReport(PROVENANCE_REQUEST);

    expect(services.files.listDirectory(report.directoryPath)).toEqual([
      expect.stringMatching(/\.pdf$/),
    ]);
  });
});

describe('a split report', () => {
  const createSplitCore = () =>
    createReportCore(createLotDataset(60), { photoBytes: LARGE_PHOTO_BYTES });

  test('keeps each part under the byte limit', async () => {
    const { report } = await (await createSplitCore()).printReport(INVENTORY_REQUEST);

    expect(report.parts.map(({ byteCount }) => byteCount < MAX_PART_BYTE_COUNT)).toEqual([
      true,
      true,
    ]);
  });

  test('keeps each part within the page limit', async () => {
    const { printReport } = await createReportCore({ ...createLotDataset(2000), photos: [] });

    const { report } = await printReport(INVENTORY_REQUEST);

    expect(report.parts[0]?.pageCount).toBe(MAX_PART_PAGE_COUNT);
  });

  test('starts no empty part before an oversized first page', async () => {
    const photoBytes = createFakeJpeg('x'.repeat(2_000_000));
    const { printReport } = await createReportCore(createLotDataset(4), { photoBytes });

    const { report } = await printReport(INVENTORY_REQUEST);

    expect(report.parts.map(({ pageCount }) => pageCount)).toEqual([1]);
  });

  test('lists every item once', async () => {
    const { text } = await (await createSplitCore()).printReport(INVENTORY_REQUEST);

    const expectedTitles = createLotDataset(60).items.map(({ title }) => title);
    expect(text.match(/^Lot \d+$/gm)).toEqual(expectedTitles);
  });

  test('begins a later part with the totals of the whole report', async () => {
    const { htmlByPart } = await (await createSplitCore()).printReport(INVENTORY_REQUEST);

    expect(getPageTexts(htmlByPart[1] ?? '')[0]).toMatch(
      /PART 2 OF 2[^]*Items owned\n60\nDeclared total, USD\n6,000\.00/,
    );
  });

  test('leaves no file if a later part fails', async () => {
    const { printReport, services } = await createSplitCore();
    services.disk.onBeforeWrite = (description) => {
      if (description.includes('part-2-of-2')) throw new Error('Write of part 2 failed');
    };

    await expect(printReport(INVENTORY_REQUEST)).rejects.toThrow('Write of part 2 failed');
    expect(services.files.listDirectory(REPORT_DIRECTORY)).toEqual([]);
  });
});

describe('printing', () => {
  test('reports the prepared photos, then the pages', async () => {
    const { core } = await createReportCore(createLotDataset(2));
    const updates: ReportProgress[] = [];

    await generateReport(core, INVENTORY_REQUEST, DEFAULT_REPORT_OPTIONS, {
      onProgress: (progress) => updates.push(progress),
    });

    expect(updates).toEqual([
      { unit: 'photo', completedCount: 0, totalCount: 2 },
      { unit: 'photo', completedCount: 1, totalCount: 2 },
      { unit: 'page', completedCount: 0, totalCount: 1 },
    ]);
  });

  test('stops preparing photos after an abort', async () => {
    const { core, services } = await createReportCore(createLotDataset(5));
    const controller = new AbortController();

    const generation = generateReport(core, INVENTORY_REQUEST, DEFAULT_REPORT_OPTIONS, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    await expect(generation).rejects.toThrow(AbortError);
    expect(services.images.requests).toHaveLength(1);
  });

  test('rejects an empty file', async () => {
    const { printReport, services } = await createReportCore(createLotDataset(1));
    services.printer.printToFile = async ({ outputPath }) =>
      services.files.writeText(outputPath, '');

    await expect(printReport(INVENTORY_REQUEST)).rejects.toThrow('Printer wrote no bytes');
  });

  test('starts a second call only after the first has timed out', async () => {
    const { printReport, services } = await createReportCore(createLotDataset(1));
    jest.useFakeTimers();
    const printToFile = jest.spyOn(services.printer, 'printToFile');
    printToFile.mockReturnValueOnce(new Promise(() => {}));
    const results = Promise.allSettled([
      printReport(INVENTORY_REQUEST),
      printReport(INVENTORY_REQUEST),
    ]);

    await jest.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS - 1);
    expect(printToFile).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(1);

    expect(await results).toMatchObject([
      { reason: expect.any(TimeoutError) },
      { status: 'fulfilled' },
    ]);
  });
});
