// Reads the rows of a CSV or TSV file in UTF-8.

import Papa from 'papaparse';

import type { FilePath, Files } from '../../services/files';
import { UserFacingError } from '../errors';
import { decodeCell } from './cellText';
import {
  countFieldHeaders,
  countFilledCells,
  createTable,
  findFirstTableRow,
  HEADER_SEARCH_ROW_COUNT,
  type SheetRow,
} from './table';

export const MAX_ROW_COUNT = 20_000;
export const MAX_BYTE_COUNT = 20_000_000;
/** Parsing stops here, where the limit is exceeded however many rows precede the table. */
const MAX_PARSED_ROW_COUNT = MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT + 1;
const MAX_COLUMN_COUNT = 1000;

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 64_000;
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t ]*\n/i;
// NUL marks binary data or UTF-16. The rest are XML and HTML workbooks, and JSON.
const OTHER_FORMAT = /\0|^\s*(<[?!a-z]|\{\s*")/i;

const NOT_CSV_MESSAGE =
  'This is a workbook, or text in another encoding. Open it in your spreadsheet app, save it as “CSV UTF-8”, and choose that file.';
const SPLIT_ADVICE = 'Split it into smaller files and import them one by one.';

/** Returns the non-empty rows of the file. Throws a `UserFacingError` if it cannot be imported. */
export async function readRows(files: Files, path: FilePath): Promise<SheetRow[]> {
  const byteCount = files.getByteCount(path);
  if (byteCount > MAX_BYTE_COUNT) {
    throw new UserFacingError(
      `byteCount ${byteCount} exceeds ${MAX_BYTE_COUNT}`,
      `This file is larger than 20 MB. ${SPLIT_ADVICE}`,
    );
  }
  return parseRows(decodeUtf8(await files.readBytes(path)));
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new UserFacingError('bytes are not valid UTF-8', NOT_CSV_MESSAGE, { cause });
  }
}

export function parseRows(fileText: string): SheetRow[] {
  if (OTHER_FORMAT.test(fileText))
    throw new UserFacingError('fileText is not CSV', NOT_CSV_MESSAGE);
  const text = fileText.replace(/\r\n?/g, '\n');
  const delimiter = SEPARATOR_LINE.exec(text)?.[1] ?? guessDelimiter(text);
  const { rows, malformedRowNumber } = splitRows(
    text.replace(SEPARATOR_LINE, ''),
    delimiter,
    MAX_PARSED_ROW_COUNT,
  );

  if (malformedRowNumber !== undefined) {
    throw new UserFacingError(
      `Row ${malformedRowNumber} has unbalanced quotes`,
      `Row ${malformedRowNumber} has a quotation mark that isn’t closed, so the rows after it can’t be told apart. Correct it and choose the file again.`,
    );
  }
  assertTableSize(rows);
  return rows;
}

function assertTableSize(rows: readonly SheetRow[]): void {
  if (rows.some(({ cells }) => cells.length > MAX_COLUMN_COUNT)) {
    throw new UserFacingError(
      `A row has more than ${MAX_COLUMN_COUNT} cells`,
      'This file has more than 1,000 columns. Remove the ones you don’t need.',
    );
  }
  const rowCount = rows.length === 0 ? 0 : createTable(rows).rows.length;
  if (rowCount === 0) {
    throw new UserFacingError(
      'rowCount is 0',
      'This file has no items. It needs a row of column names, then one row for each item.',
    );
  }
  if (rowCount > MAX_ROW_COUNT || rows.length === MAX_PARSED_ROW_COUNT) {
    throw new UserFacingError(
      `rowCount exceeds ${MAX_ROW_COUNT}`,
      `This file has more than 20,000 rows. ${SPLIT_ADVICE}`,
    );
  }
}

/** Stops after `maxRowCount` non-empty rows, or at the first row with unbalanced quotes. */
function splitRows(
  text: string,
  delimiter: string,
  maxRowCount: number,
): { rows: SheetRow[]; malformedRowNumber: number | undefined } {
  const rows: SheetRow[] = [];
  let rowNumber = 0;
  let malformedRowNumber: number | undefined;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      rowNumber += 1;
      const cells = data.slice(0, MAX_COLUMN_COUNT + 1).map(decodeCell);
      if (errors.length > 0) malformedRowNumber = rowNumber;
      else if (cells.some(Boolean)) rows.push({ rowNumber, cells });
      if (errors.length > 0 || rows.length === maxRowCount) parser.abort();
    },
  });
  return { rows, malformedRowNumber };
}

/** Papa Parse's own guess is misled by title rows and by decimal commas. */
function guessDelimiter(text: string): string {
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const scores = DELIMITERS.map((delimiter) =>
    scoreRows(splitRows(sample, delimiter, HEADER_SEARCH_ROW_COUNT).rows),
  );
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

/** Prefers a header that names more fields, then more rows of the header's width. */
function scoreRows(rows: readonly SheetRow[]): number {
  const firstRow = findFirstTableRow(rows);
  if (!firstRow) return 0;
  const width = firstRow.cells.length;
  const alignedRows = rows.filter(({ cells }) => cells.length === width);
  const alignedCount = countFilledCells(firstRow) > 1 ? alignedRows.length : 0;
  return countFieldHeaders(firstRow) * (HEADER_SEARCH_ROW_COUNT + 1) + alignedCount;
}
