// Finds the header and the columns among the rows of a file.

import { joinLines } from './cellText';
import { isFieldHeader } from './headers';

export interface SheetRow {
  /** The number that a spreadsheet program shows, from 1. */
  rowNumber: number;
  cells: string[];
}

export interface Column {
  index: number;
  header: string;
  /** The first few distinct values. An empty column has none. */
  samples: string[];
}

export interface SheetTable {
  /** The rows above the header. */
  titleRows: SheetRow[];
  /** The header row or, in a file without one, the first row of data. */
  firstRow: SheetRow;
  hasHeader: boolean;
  columns: Column[];
  rows: SheetRow[];
}

export const HEADER_SEARCH_ROW_COUNT = 30;
const SAMPLE_COUNT = 3;

export function countFilledCells({ cells }: SheetRow): number {
  return cells.filter(Boolean).length;
}

export function countFieldHeaders({ cells }: SheetRow): number {
  return cells.filter(isFieldHeader).length;
}

/** Skips title rows, which fill at most half of the table's width or name fewer fields. */
export function findFirstTableRow(rows: readonly SheetRow[]): SheetRow | undefined {
  const leadingRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const maxFilledCount = Math.max(...leadingRows.map(countFilledCells));
  let bestRow: SheetRow | undefined;
  let bestScore = -1;
  for (const row of leadingRows) {
    const headerCount = countFieldHeaders(row);
    const isWide = countFilledCells(row) * 2 > maxFilledCount;
    // One match is no evidence, since a data cell can be a word such as "Card" or "Sold".
    const score = headerCount > Math.max(1, countNumericCells(row)) ? headerCount : 0;
    const isCandidate = isWide || score > 0;
    if (isCandidate && score > bestScore) [bestRow, bestScore] = [row, score];
  }
  return bestRow;
}

/** A header may hold a few numbers, such as years, but then it also names fields. */
function isLikelyHeader(row: SheetRow): boolean {
  return countNumericCells(row) === 0 || countFieldHeaders(row) >= 2;
}

function countNumericCells({ cells }: SheetRow): number {
  return cells.filter((cell) => /\d/.test(cell) && !/\p{L}/u.test(cell)).length;
}

/** `rows` has no empty row. Without `hasHeader`, the first table row's content decides. */
export function createTable(rows: readonly SheetRow[], hasHeader?: boolean): SheetTable {
  const firstRow = findFirstTableRow(rows);
  if (!firstRow) throw new Error(`rows must hold a filled row, received ${rows.length} rows`);
  const firstIndex = rows.indexOf(firstRow);
  const isHeader = hasHeader ?? isLikelyHeader(firstRow);
  const tableRows = rows.slice(firstIndex);
  const dataRows = isHeader ? tableRows.filter((row) => !hasSameCells(row, firstRow)) : tableRows;

  return {
    titleRows: rows.slice(0, firstIndex),
    firstRow,
    hasHeader: isHeader,
    columns: firstRow.cells.map((cell, index) => ({
      index,
      header: (isHeader && joinLines(cell)) || `Column ${index + 1}`,
      samples: collectSamples(dataRows, index),
    })),
    rows: dataRows,
  };
}

function hasSameCells(row: SheetRow, otherRow: SheetRow): boolean {
  return (
    row.cells.length === otherRow.cells.length &&
    row.cells.every((cell, index) => cell === otherRow.cells[index])
  );
}

function collectSamples(rows: readonly SheetRow[], columnIndex: number): string[] {
  const samples = new Set<string>();
  for (const { cells } of rows) {
    const cell = cells[columnIndex];
    if (cell) samples.add(cell);
    if (samples.size === SAMPLE_COUNT) break;
  }
  return [...samples];
}
