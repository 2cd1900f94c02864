// Decides whether a row is owned, sold or lost, and reads the event that makes it so.

import type { ItemStatus } from '../../constants/enums';
import { MAX_LINE_LENGTH } from '../../constants/limits';
import type { EventFields } from '../records/schemas';
import type { Answers } from './answers';
import { isDateLike } from './cellDates';
import { parseStatus } from './cellTerms';
import type { RowReader } from './RowReader';
import { readDate, readMoney } from './rowValues';

const UNDATED_EVENT_NOTE = 'The spreadsheet gave no date, so this is the day of the import.';
const BLANK_MARK = /^([-–—?]*|n\/?a|none|null)$/i;

/** Returns `partialSale` for a row with no status and only one of a sale's three details. */
export function detectStatus(reader: RowReader): ItemStatus | 'partialSale' {
  const statedStatus = getStatedStatus(reader);
  if (statedStatus) return statedStatus;

  const detailCount =
    Number(isDateLike(reader.getText('saleDate'))) +
    Number(/[1-9]/.test(reader.getText('salePrice'))) +
    Number(!BLANK_MARK.test(reader.getText('buyer')));
  if (detailCount > 0) return detailCount === 1 ? 'partialSale' : 'sold';
  return isDateLike(reader.getText('lossDate')) ? 'lost' : 'owned';
}

function getStatedStatus(reader: RowReader): ItemStatus | undefined {
  const text = reader.getText('status');
  if (text === '') return undefined;
  // Under a header such as "Sold?", the cells are yes or no.
  if (/sold/i.test(reader.getColumn('status')?.header ?? '')) {
    if (/^(y|yes|true|x|1|✓)$/i.test(text)) return 'sold';
    if (/^(n|no|false|0)$/i.test(text)) return 'owned';
  }
  return reader.consumeTerm('status', parseStatus) ?? (/^sold\b/i.test(text) ? 'sold' : undefined);
}

/** Returns the row's `sold` or `lost` event. The sale cells of any other row stay unconsumed. */
export function readStatusEvent(reader: RowReader, answers: Answers): EventFields | null {
  const status = detectStatus(reader);
  if (status === 'lost') return { type: 'lost', ...readEventDate(reader, 'lossDate', answers) };
  const isSold = status === 'sold' || (status === 'partialSale' && answers.isPartialSaleSold);
  if (!isSold) return null;
  return {
    type: 'sold',
    ...readEventDate(reader, 'saleDate', answers),
    ...readMoney(reader, 'salePrice', answers),
    counterparty: reader.consumeLine('buyer', MAX_LINE_LENGTH),
  };
}

function readEventDate(
  reader: RowReader,
  field: 'saleDate' | 'lossDate',
  answers: Answers,
): Pick<EventFields, 'date' | 'notes'> {
  const date = readDate(reader, field, answers);
  if (date) return { date };
  reader.notices.add(field === 'saleDate' ? 'undatedSale' : 'undatedLoss');
  return { date: reader.layout.today, notes: UNDATED_EVENT_NOTE };
}
