// Settles what a file's own cells prove, and lists the questions that remain for the user.

import type { CalendarDate } from '../../utils/calendarDates';
import type { Answers } from './answers';
import {
  detectDecimalSeparator,
  isAmountLike,
  parseAmountCell,
  suggestCurrency,
} from './cellAmounts';
import { detectDayMonthOrder, parseDateCell } from './cellDates';
import { findTerm, parseCategory } from './cellTerms';
import {
  AMOUNT_FIELDS,
  type AmountField,
  DATE_FIELDS,
  type DateField,
  type Field,
  type Mapping,
} from './fields';
import { createRowLayout, RowReader } from './RowReader';
import { detectStatus } from './rowStatus';
import { getAmbiguousMark, getStatedCurrency } from './rowValues';
import type { SheetTable } from './table';

export type Question =
  | { kind: 'dayMonthOrder'; field: DateField; header: string; example: string }
  | { kind: 'decimalSeparator'; field: AmountField; header: string; example: string }
  | { kind: 'currency'; mark: string; example: string }
  | { kind: 'category' | 'declaresPrices' | 'isPerPiece' | 'isPartialSaleSold'; rowCount: number };

export interface Questionnaire {
  questions: Question[];
  /** What the file proves, and a default for each question that has a likely answer. */
  answers: Answers;
}

export interface QuestionContext {
  fileName: string;
  defaultCurrency: string;
  today: CalendarDate;
}

export function createQuestionnaire(
  table: SheetTable,
  mapping: Mapping,
  { fileName, defaultCurrency, today }: QuestionContext,
): Questionnaire {
  const layout = createRowLayout(table, mapping, today);
  const readers = table.rows.map((row) => new RowReader(layout, row));
  const subjectText = [fileName, ...table.columns.map(({ header }) => header)].join(' ');
  const questionnaire: Questionnaire = {
    questions: [],
    answers: {
      dayMonthOrders: {},
      decimalSeparators: {},
      currencyByMark: new Map(),
      defaultCategory: findTerm(subjectText, parseCategory) ?? 'other',
      declaresPrices: false,
      isPerPiece: false,
      isPartialSaleSold: false,
    },
  };
  addDateQuestions(questionnaire, readers, today);
  addDecimalQuestions(questionnaire, readers);
  addCurrencyQuestions(questionnaire, readers, defaultCurrency);
  addRowQuestions(questionnaire, readers, mapping);
  return questionnaire;
}

/** An ambiguous date or decimal mark has no default, since a wrong guess would go unnoticed. */
export function isAnswered(question: Question, answers: Answers): boolean {
  if (question.kind === 'dayMonthOrder') return question.field in answers.dayMonthOrders;
  if (question.kind === 'decimalSeparator') return question.field in answers.decimalSeparators;
  return true;
}

function getDistinctTexts(readers: readonly RowReader[], field: Field): string[] {
  return [...new Set(readers.map((reader) => reader.getText(field)))].filter(Boolean);
}

/** Returns the one format that `texts` prove, or undefined if they prove none or contradict. */
function getProvenFormat<Format>(
  texts: readonly string[],
  detectFormat: (text: string) => Format | null,
): Format | undefined {
  const formats = [...new Set(texts.map(detectFormat))].filter((format) => format !== null);
  return formats.length === 1 ? formats[0] : undefined;
}

function addDateQuestions(
  { questions, answers }: Questionnaire,
  readers: readonly RowReader[],
  today: CalendarDate,
): void {
  for (const field of DATE_FIELDS) {
    const texts = getDistinctTexts(readers, field);
    const example = texts.find((text) => {
      const parsed = parseDateCell(text, null, today);
      return !parsed.isValid && parsed.errorCode === 'ambiguous';
    });
    if (example === undefined) continue;
    const order = getProvenFormat(texts, detectDayMonthOrder);
    const header = readers[0]?.getColumn(field)?.header ?? '';
    if (order) answers.dayMonthOrders[field] = order;
    else questions.push({ kind: 'dayMonthOrder', field, header, example });
  }
}

function addDecimalQuestions(
  { questions, answers }: Questionnaire,
  readers: readonly RowReader[],
): void {
  for (const field of AMOUNT_FIELDS) {
    const texts = getDistinctTexts(readers, field).filter((text) => /[.,]/.test(text));
    const example = texts.find((text) => {
      const parsed = parseAmountCell(text, null);
      return !parsed.isValid && parsed.errorCode === 'ambiguous';
    });
    if (example === undefined) continue;
    const separator = getProvenFormat(texts, detectDecimalSeparator);
    const header = readers[0]?.getColumn(field)?.header ?? '';
    if (separator) answers.decimalSeparators[field] = separator;
    else questions.push({ kind: 'decimalSeparator', field, header, example });
  }
}

function addCurrencyQuestions(
  { questions, answers }: Questionnaire,
  readers: readonly RowReader[],
  defaultCurrency: string,
): void {
  const currencyByMark = new Map<string, string>();
  for (const reader of readers) {
    for (const field of AMOUNT_FIELDS) {
      const text = reader.getText(field);
      if (!isAmountLike(text) || getStatedCurrency(reader, field)) continue;
      const mark = getAmbiguousMark(reader, field);
      if (currencyByMark.has(mark) || !isAmountWithoutCurrency(text)) continue;
      currencyByMark.set(mark, suggestCurrency(mark, defaultCurrency));
      questions.push({ kind: 'currency', mark, example: text });
    }
  }
  answers.currencyByMark = currencyByMark;
}

function isAmountWithoutCurrency(text: string): boolean {
  return (['.', ','] as const).some((separator) => {
    const parsed = parseAmountCell(text, separator);
    return parsed.isValid && parsed.currency === null;
  });
}

function addRowQuestions(
  { questions, answers }: Questionnaire,
  readers: readonly RowReader[],
  mapping: Mapping,
): void {
  function addQuestion(
    kind: Extract<Question, { rowCount: number }>['kind'],
    isAffected: (reader: RowReader) => boolean,
  ): RowReader[] {
    const affectedReaders = readers.filter(isAffected);
    if (affectedReaders.length > 0) questions.push({ kind, rowCount: affectedReaders.length });
    return affectedReaders;
  }

  // A file with a column of value sources already says which prices are declared values.
  if (mapping.valueSource === undefined) {
    const isAsked = addQuestion('declaresPrices', hasPriceWithoutValue).length > 0;
    answers.declaresPrices = isAsked && mapping.value === undefined;
  }
  answers.isPerPiece = addQuestion('isPerPiece', hasAmountForSeveralPieces).length > 0;
  // Some apps copy the purchase date into the sale date of items that are not sold.
  answers.isPartialSaleSold = addQuestion(
    'isPartialSaleSold',
    (reader) => detectStatus(reader) === 'partialSale',
  ).some((reader) => !hasCopiedSaleDate(reader));
  addQuestion('category', (reader) => !parseCategory(reader.getText('category')));
}

function hasPriceWithoutValue(reader: RowReader): boolean {
  return isAmountLike(reader.getText('price')) && !isAmountLike(reader.getText('value'));
}

function hasAmountForSeveralPieces(reader: RowReader): boolean {
  const quantity = reader.getText('quantity');
  if (quantity === '' || quantity === '1') return false;
  return AMOUNT_FIELDS.some((field) => isAmountLike(reader.getText(field)));
}

function hasCopiedSaleDate(reader: RowReader): boolean {
  const saleDate = reader.getText('saleDate');
  return saleDate !== '' && saleDate === reader.getText('acquiredOn');
}
