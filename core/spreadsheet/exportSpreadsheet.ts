// Writes items to a CSV file that Excel opens correctly and that the import reads back.

import Papa from 'papaparse';

import type { FilePath } from '../../services/files';
import type { TaskOptions } from '../../utils/async';
import { getLocalDate } from '../../utils/calendarDates';
import { createFileName } from '../../utils/fileNames';
import { compareNaturally } from '../../utils/text';
import type { AppCore } from '../appCore';
import { getSortedCollections } from '../records/collections';
import type { CustomField } from '../records/types';
import { getRequiredRecord } from '../records/validation';
import { classifyWriteError } from '../storage/diskSpace';
import { SPREADSHEET_DIRECTORY } from '../storage/temporaryFiles';
import { processInBatches } from './batches';
import { encodeTextCell } from './cellText';
import { EXPORTED_FIELDS, formatItemCells } from './exportRow';
import { FIELD_LABELS } from './fields';
import { formatCustomHeader } from './headers';

export interface ExportedSpreadsheet {
  path: FilePath;
  fileName: string;
  itemCount: number;
  byteCount: number;
}

// Without it, Excel decodes the file in a legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';

/** Exports one collection, or all if `collectionId` is null. */
export async function exportSpreadsheet(
  { services: { files }, formatter: { decimalSeparator }, getOperationContext }: AppCore,
  collectionId: string | null,
  options: TaskOptions = {},
): Promise<ExportedSpreadsheet> {
  const { records, now } = getOperationContext();
  const collection = collectionId ? getRequiredRecord(records.collections, collectionId) : null;
  const items = (collection ? [collection] : getSortedCollections(records)).flatMap(({ id }) =>
    [...records.items.getByParent(id)].sort((a, b) => compareNaturally(a.title, b.title)),
  );

  const columns = new ExportColumns();
  const rows: string[][] = [];
  await processInBatches(
    items,
    (item) => {
      const cells = formatItemCells(records, item, decimalSeparator);
      columns.addCustomCells(cells, item.customFields);
      rows.push(cells);
    },
    options,
  );
  const csv = Papa.unparse(
    { fields: columns.headers, data: rows },
    {
      // Where the comma marks decimals, Excel expects semicolons between cells.
      delimiter: decimalSeparator === ',' ? ';' : ',',
      newline: '\r\n',
      quotes: (cell: unknown) => typeof cell === 'string' && /[\t;]/.test(cell),
    },
  );

  const fileName = createFileName([collection?.name ?? 'all', getLocalDate(now)], 'csv');
  const path: FilePath = `${SPREADSHEET_DIRECTORY}/${fileName}`;
  try {
    files.writeText(path, `${BYTE_ORDER_MARK}${csv}\r\n`);
  } catch (error) {
    throw classifyWriteError(files, error);
  }
  return { path, fileName, itemCount: items.length, byteCount: files.getByteCount(path) };
}

/** The standard columns, followed by one for each custom field in order of first use. */
class ExportColumns {
  readonly headers: string[] = EXPORTED_FIELDS.map((field) => FIELD_LABELS[field]);
  /** A key has several columns if one item repeats a label. */
  private readonly indexesByKey = new Map<string, number[]>();

  addCustomCells(cells: string[], customFields: readonly CustomField[]): void {
    for (const customField of customFields) {
      if (customField.value === '') continue;
      cells[this.getFreeIndex(cells, customField)] = encodeTextCell(customField.value.trim());
    }
  }

  private getFreeIndex(cells: readonly string[], customField: CustomField): number {
    const key = `${customField.showInReports} ${customField.label}`;
    const indexes = this.indexesByKey.get(key) ?? [];
    const freeIndex = indexes.find((index) => cells[index] === undefined);
    if (freeIndex !== undefined) return freeIndex;

    const newIndex = this.headers.length;
    this.headers.push(encodeTextCell(formatCustomHeader(customField).trim()));
    this.indexesByKey.set(key, [...indexes, newIndex]);
    return newIndex;
  }
}
