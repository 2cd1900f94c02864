// Reads the cells of one row by field. A cell that no field consumes becomes a custom field.

import type { ValueSource } from '../../constants/enums';
import type { CalendarDate } from '../../utils/calendarDates';
import { isWithinLength } from '../../utils/text';
import { UserFacingError } from '../errors';
import type { CustomField } from '../records/types';
import { findHeaderCurrency } from './cellAmounts';
import { findTerm, parseValueSource, type TermParser } from './cellTerms';
import { joinLines, shortenText } from './cellText';
import type { Field, Mapping } from './fields';
import { parseCustomHeader } from './headers';
import type { Column, SheetRow, SheetTable } from './table';

/** Marks a row that imports, but with an assumption that the preview states. */
export type NoticeKind =
  | 'shortRow'
  | 'duplicate'
  | 'undatedSale'
  | 'undatedLoss'
  | 'undatedValue'
  | 'shortYear'
  | 'shortenedTitle'
  | 'keptAsText'
  | 'unknownGrade';

/** What is derived once for all rows of a table. */
export interface RowLayout {
  columns: (Column & { customField: CustomField; currency: string | null })[];
  mapping: Mapping;
  /** The source that the value column's header implies, as "Insured value" does. */
  defaultValueSource: ValueSource;
  today: CalendarDate;
}

const MAX_QUOTED_LENGTH = 40;

export function createRowLayout(
  { columns }: SheetTable,
  mapping: Mapping,
  today: CalendarDate,
): RowLayout {
  const valueHeader = columns.find(({ index }) => index === mapping.value)?.header ?? '';
  return {
    columns: columns.map((column) => ({
      ...column,
      customField: parseCustomHeader(column.header),
      currency: findHeaderCurrency(column.header),
    })),
    mapping,
    defaultValueSource: findTerm(valueHeader, parseValueSource) ?? 'owner_estimate',
    today,
  };
}

export class RowReader {
  readonly layout: RowLayout;
  readonly row: SheetRow;
  readonly notices = new Set<NoticeKind>();
  private readonly consumedIndexes = new Set<number | undefined>();

  constructor(layout: RowLayout, row: SheetRow) {
    this.layout = layout;
    this.row = row;
  }

  getColumn(field: Field): RowLayout['columns'][number] | undefined {
    const index = this.layout.mapping[field];
    return index === undefined ? undefined : this.layout.columns[index];
  }

  /** Returns the cell's text without consuming it. An unmapped field is empty. */
  getText(field: Field): string {
    const index = this.layout.mapping[field];
    return index === undefined ? '' : (this.row.cells[index] ?? '');
  }

  consumeText(field: Field): string {
    this.consumedIndexes.add(this.layout.mapping[field]);
    return this.getText(field);
  }

  /** Leaves text longer than `maxLength` to a custom field. */
  consumeLine(field: Field, maxLength: number): string {
    if (isWithinLength(this.getText(field), maxLength)) return joinLines(this.consumeText(field));
    this.notices.add('keptAsText');
    return '';
  }

  /** Consumes the cell only if the returned value says everything that its text does. */
  consumeTerm<Value>(field: Field, parseTerm: TermParser<Value>): Value | undefined {
    const term = parseTerm(this.getText(field));
    if (term?.isExact) this.consumeText(field);
    return term?.value;
  }

  getCustomFields(): CustomField[] {
    const customFields: CustomField[] = [];
    for (const { index, customField } of this.layout.columns) {
      const value = this.row.cells[index];
      if (!value || this.consumedIndexes.has(index)) continue;
      customFields.push({ ...customField, value });
    }
    return customFields;
  }

  /** `cause` completes a sentence about the cell, such as "is in the future". */
  createCellError(field: Field, cause: string): UserFacingError {
    const text = shortenText(joinLines(this.getText(field)), MAX_QUOTED_LENGTH);
    return new UserFacingError(
      `Field ${field} of row ${this.row.rowNumber} is invalid: ${text}`,
      `${this.getColumn(field)?.header}: “${text}” ${cause}`,
    );
  }
}
