// Converts one row into the input of the record operations.

import {
  MAX_LINE_LENGTH,
  MAX_SERIAL_NUMBER_LENGTH,
  MAX_TITLE_LENGTH,
} from '../../constants/limits';
import type { CalendarDate } from '../../utils/calendarDates';
import type { Money } from '../../utils/formatter';
import { UserFacingError } from '../errors';
import type { EventFields, ItemFields, ValueFields } from '../records/schemas';
import type { Answers } from './answers';
import { parseCurrency } from './cellAmounts';
import { parseCategory, parseCondition, parseValueSource } from './cellTerms';
import { joinLines, shortenText } from './cellText';
import type { RowReader } from './RowReader';
import { readStatusEvent } from './rowStatus';
import { readDate, readMoney } from './rowValues';

export interface ParsedRow {
  item: ItemFields;
  value: ValueFields | null;
  statusEvent: EventFields | null;
}

const DIVIDER = /^[-=_*`~]*$/;
const TOTAL_LABEL = /^((grand |sub ?)?totals?|sum)\b[\s:]*(value|cost|price)?$/i;

/** Throws a `UserFacingError` that names the cause if the row cannot be imported. */
export function parseRow(reader: RowReader, answers: Answers): ParsedRow {
  assertItemRow(reader);
  const acquiredOn = readDate(reader, 'acquiredOn', answers);
  const price = readMoney(reader, 'price', answers);
  const value =
    readValue(reader, answers) ??
    (price && answers.declaresPrices ? createPriceValue(reader, price, acquiredOn) : null);
  const statusEvent = readStatusEvent(reader, answers);

  const item: ItemFields = {
    ...readTitleAndDescription(reader),
    ...readCondition(reader),
    category: reader.consumeTerm('category', parseCategory) ?? answers.defaultCategory,
    maker: reader.consumeLine('maker', MAX_LINE_LENGTH),
    model: reader.consumeLine('model', MAX_LINE_LENGTH),
    serialNumber: reader.consumeLine('serialNumber', MAX_SERIAL_NUMBER_LENGTH),
    acquiredOn,
    acquiredFrom: reader.consumeLine('acquiredFrom', MAX_LINE_LENGTH),
    acquisitionPriceCents: price?.amountCents ?? null,
    acquisitionCurrency: price?.currency ?? readCurrencyWithoutPrice(reader),
  };
  // The custom fields are the cells that remain, so they are read last.
  item.customFields = reader.getCustomFields();
  return { item, value, statusEvent };
}

/** Returns the row's title before shortening, or an empty string if it has none. */
export function getFullTitle(reader: RowReader): string {
  const title =
    reader.getText('title') ||
    `${reader.getText('maker')} ${reader.getText('model')}`.trim() ||
    reader.getText('description');
  return joinLines(title);
}

function assertItemRow(reader: RowReader): void {
  const { cells, rowNumber } = reader.row;
  const columnCount = reader.layout.columns.length;
  if (cells.slice(columnCount).some(Boolean)) {
    throw new UserFacingError(
      `Row ${rowNumber} has ${cells.length} cells, but columnCount is ${columnCount}`,
      'It has more cells than there are columns, so its values may be shifted',
    );
  }
  if (TOTAL_LABEL.test(cells.find(Boolean) ?? '') && !parseCategory(reader.getText('category'))) {
    throw new UserFacingError(`Row ${rowNumber} is a total`, 'It is a total, not an item');
  }
  if (cells.every((cell) => DIVIDER.test(cell))) {
    throw new UserFacingError(`Row ${rowNumber} is a divider`, 'It is a divider, not an item');
  }
  if (cells.length < columnCount) reader.notices.add('shortRow');
}

function readTitleAndDescription(reader: RowReader): Pick<ItemFields, 'title' | 'description'> {
  const fullTitle = getFullTitle(reader);
  if (fullTitle === '') {
    throw new UserFacingError(`Row ${reader.row.rowNumber} has no title`, 'It has no title');
  }
  reader.consumeText('title');
  const description = reader.consumeText('description');
  const title = shortenText(fullTitle, MAX_TITLE_LENGTH);
  if (title === fullTitle) return { title, description };

  reader.notices.add('shortenedTitle');
  const isInDescription = joinLines(description) === fullTitle;
  return { title, description: isInDescription ? description : `${fullTitle}\n\n${description}` };
}

/** A grade from another scale is kept word for word at the start of the condition notes. */
function readCondition(reader: RowReader): Pick<ItemFields, 'conditionGrade' | 'conditionNotes'> {
  const gradeText = reader.consumeText('condition');
  const conditionNotes = reader.consumeText('conditionNotes');
  const conditionGrade = parseCondition(gradeText)?.value ?? null;
  if (conditionGrade || gradeText === '') return { conditionGrade, conditionNotes };
  reader.notices.add('unknownGrade');
  return { conditionGrade, conditionNotes: `${gradeText}\n${conditionNotes}` };
}

function readCurrencyWithoutPrice(reader: RowReader): string | null {
  const currency = parseCurrency(reader.getText('priceCurrency'));
  if (currency) reader.consumeText('priceCurrency');
  return currency;
}

function readValue(reader: RowReader, answers: Answers): ValueFields | null {
  const money = readMoney(reader, 'value', answers);
  if (!money) return null;
  const source = reader.getText('valueSource')
    ? (reader.consumeTerm('valueSource', parseValueSource) ?? 'other')
    : reader.layout.defaultValueSource;
  return {
    ...money,
    date: getValueDate(reader, readDate(reader, 'valueDate', answers)),
    source,
    note: reader.consumeText('valueNote'),
  };
}

function createPriceValue(
  reader: RowReader,
  price: Money,
  acquiredOn: CalendarDate | null,
): ValueFields {
  return { ...price, date: getValueDate(reader, acquiredOn), source: 'purchase_price' };
}

function getValueDate(reader: RowReader, date: CalendarDate | null): CalendarDate {
  if (date === null) reader.notices.add('undatedValue');
  return date ?? reader.layout.today;
}
