// Runs the record operations on every row without writing, and summarizes the result.

import type { TaskOptions } from '../../utils/async';
import { getLocalDate } from '../../utils/calendarDates';
import { UserFacingError } from '../errors';
import { saveEvent } from '../records/events';
import { saveItem } from '../records/items';
import type { OperationContext } from '../records/operation';
import { getTotals, type Totals } from '../records/totals';
import type { Collection, Item, ProvenanceEvent, ValueEntry } from '../records/types';
import { ValidationError } from '../records/validation';
import { createValueEntry } from '../records/values';
import type { ChangeSet } from '../storage/changeSet';
import { createTables } from '../storage/records';
import type { Answers } from './answers';
import { processInBatches } from './batches';
import { CollectionResolver, type Destination } from './destination';
import type { Mapping } from './fields';
import { getFullTitle, type ParsedRow, parseRow } from './parseRow';
import { createRowLayout, type NoticeKind, RowReader } from './RowReader';
import type { SheetTable } from './table';

export interface ImportRequest {
  table: SheetTable;
  mapping: Mapping;
  answers: Answers;
  destination: Destination;
}

/** The records that one row becomes. */
export interface ImportEntry {
  item: Item;
  events: ProvenanceEvent[];
  value: ValueEntry | null;
}

export interface BadRow {
  rowNumber: number;
  title: string;
  cause: string;
}

export interface ImportPreview {
  entries: ImportEntry[];
  badRows: BadRow[];
  rowNumbersByNotice: Map<NoticeKind, number[]>;
  /** The collections that receive an item, stored or new. */
  collections: Collection[];
  newCollections: Collection[];
  totals: Totals;
}

export async function previewImport(
  context: OperationContext,
  { table, mapping, answers, destination }: ImportRequest,
  options: TaskOptions = {},
): Promise<ImportPreview> {
  const layout = createRowLayout(table, mapping, getLocalDate(context.now));
  const resolver = new CollectionResolver(context, destination);
  const storedItemKeys = new Set(context.records.items.getAll().map(getItemKey));
  const entries: ImportEntry[] = [];
  const badRows: BadRow[] = [];
  const rowNumbersByNotice = new Map<NoticeKind, number[]>();
  const collections = new Set<Collection>();

  function addRow(reader: RowReader): void {
    const collection = resolver.resolveCollection(reader);
    const entry = createEntry(resolver.context, collection.id, parseRow(reader, answers));
    entries.push(entry);
    collections.add(collection);
    if (storedItemKeys.has(getItemKey(entry.item))) reader.notices.add('duplicate');
    for (const notice of reader.notices) {
      if (!rowNumbersByNotice.has(notice)) rowNumbersByNotice.set(notice, []);
      rowNumbersByNotice.get(notice)?.push(reader.row.rowNumber);
    }
  }

  await processInBatches(
    table.rows,
    (row) => {
      const reader = new RowReader(layout, row);
      try {
        addRow(reader);
      } catch (error) {
        if (!(error instanceof UserFacingError)) throw error;
        const cause = getCause(error);
        badRows.push({ rowNumber: row.rowNumber, title: getFullTitle(reader), cause });
      }
    },
    options,
  );

  return {
    entries,
    badRows,
    rowNumbersByNotice,
    collections: [...collections],
    newCollections: [...collections].filter(({ id }) => !context.records.collections.getById(id)),
    totals: getEntryTotals(context, entries),
  };
}

function createEntry(context: OperationContext, collectionId: string, row: ParsedRow): ImportEntry {
  const { createId } = context;
  const itemId = createId();
  const itemChanges = saveItem(context, { id: itemId, collectionId, fields: row.item });
  const entry: ImportEntry = {
    item: getUpsertedItem(itemChanges),
    events: itemChanges.upserts?.events ?? [],
    value: row.value && createValueEntry(context, { id: createId(), itemId, fields: row.value }),
  };
  if (!row.statusEvent) return entry;

  const records = { ...context.records, items: createTables({ items: [entry.item] }).items };
  const eventChanges = saveEvent(
    { ...context, records },
    { id: createId(), itemId, fields: row.statusEvent },
  );
  const events = [...entry.events, ...(eventChanges.upserts?.events ?? [])];
  return { ...entry, item: getUpsertedItem(eventChanges), events };
}

function getUpsertedItem({ upserts }: ChangeSet): Item {
  const item = upserts?.items?.[0];
  if (!item) throw new Error('upserts.items must hold the imported item, received none');
  return item;
}

function getItemKey({ title, serialNumber }: Item): string {
  return `${title}\n${serialNumber ?? ''}`;
}

/** A form shows a length limit beside its field. Here the message has to say what it is about. */
function getCause(error: UserFacingError): string {
  const isLengthError = error instanceof ValidationError && error.userMessage.startsWith('Use');
  return isLengthError ? `It holds too much text. ${error.userMessage}` : error.userMessage;
}

function getEntryTotals({ records }: OperationContext, entries: readonly ImportEntry[]): Totals {
  const values = entries.flatMap(({ value }) => value ?? []);
  const items = entries.map(({ item }) => item);
  return getTotals({ ...createTables({ values }), settings: records.settings }, items);
}
