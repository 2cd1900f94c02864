// Generates a report with the real core on fake services, and reads what the printer received.

import type { ReportRequest } from '../../constants/routes';
import { generateReport } from '../../core/reports/generateReport';
import { REPORT_OPTIONS_PREFERENCE, type ReportOptions } from '../../core/reports/reportOptions';
import type { Dataset } from '../../core/storage/records';
import { DEFAULT_COLLECTION_ID, DEFAULT_ITEM_ID } from '../data/builders';
import { createTestCore, type TestOptions } from './createTestCore';

export const INVENTORY_REQUEST: ReportRequest = {
  kind: 'inventory',
  collectionId: DEFAULT_COLLECTION_ID,
};
export const PROVENANCE_REQUEST: ReportRequest = { kind: 'provenance', itemId: DEFAULT_ITEM_ID };
export const DEFAULT_REPORT_OPTIONS = REPORT_OPTIONS_PREFERENCE.defaultValue;

interface ReportCoreOptions extends TestOptions {
  /** The content of every photo file. */
  photoBytes?: Uint8Array;
}

/** Sets up a Plus user whose records are `dataset`. */
export async function createReportCore(
  dataset: Partial<Dataset>,
  { photoBytes, ...testOptions }: ReportCoreOptions = {},
) {
  const { core, services } = await createTestCore({ dataset, billing: 'plus', ...testOptions });
  if (photoBytes) {
    for (const { filePath } of dataset.photos ?? [])
      services.files.writeBytes(filePath, photoBytes);
  }

  async function printReport(request: ReportRequest, options: Partial<ReportOptions> = {}) {
    const report = await generateReport(core, request, { ...DEFAULT_REPORT_OPTIONS, ...options });
    const htmlByPart = await Promise.all(
      report.parts.map(({ path }) => services.files.readText(path)),
    );
    const html = htmlByPart.join('');
    return { report, htmlByPart, html, text: getPageTexts(html).join('\n') };
  }
  return { core, services, printReport };
}

/** Returns each page's lines of text, joined by newlines and still HTML-escaped. */
export function getPageTexts(html: string) {
  return html
    .split('<section>')
    .slice(1)
    .map((page) => Array.from(page.matchAll(/<p [^>]*>([^<]*)/g), ([, text]) => text).join('\n'));
}
