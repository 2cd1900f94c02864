// Chooses the collection that receives each imported row.

import { MAX_COLLECTION_NAME_LENGTH } from '../../constants/limits';
import { isWithinLength, normalizeForSearch } from '../../utils/text';
import { createCollection, getSortedCollections } from '../records/collections';
import type { OperationContext } from '../records/operation';
import { collectionFieldsSchema } from '../records/schemas';
import type { Collection } from '../records/types';
import { getRequiredRecord } from '../records/validation';
import { applyChangeSet } from '../storage/changeSet';
import { createTables, type Records, type Tables } from '../storage/records';
import { isAllowedByPlan } from '../subscription/limits';
import { joinLines, shortenText } from './cellText';
import type { Mapping } from './fields';
import type { RowReader } from './RowReader';
import type { SheetTable } from './table';

export type Destination =
  | { kind: 'existing'; collectionId: string }
  | { kind: 'new'; name: string }
  /** Each row goes to the collection that it names, or to `name` if it names none. */
  | { kind: 'fromColumn'; name: string };

/** Turns "my_watches.csv" into "My watches". */
export function suggestCollectionName(fileName: string): string {
  const words = fileName.replace(/\.\w+$/, '').replace(/[\s_-]+/g, ' ');
  const name = words.trim() || 'Imported items';
  return shortenText(name.charAt(0).toUpperCase() + name.slice(1), MAX_COLLECTION_NAME_LENGTH);
}

/** Avoids suggesting a new collection where the plan has no room for one. */
export function suggestDestination(
  context: OperationContext,
  table: SheetTable,
  mapping: Mapping,
  name: string,
): Destination {
  const [firstCollection] = getSortedCollections(context.records);
  if (firstCollection && !isAllowedByPlan(context, 'collectionLimit')) {
    return { kind: 'existing', collectionId: firstCollection.id };
  }
  const column = table.columns.find(({ index }) => index === mapping.collection);
  return { kind: column?.samples.length ? 'fromColumn' : 'new', name };
}

/** Returns the message for an invalid collection name, if `destination` has one. */
export function getDestinationError(destination: Destination): string | undefined {
  if (destination.kind === 'existing') return undefined;
  return collectionFieldsSchema.safeParse(destination).error?.issues[0]?.message;
}

/** Holds the stored collections and those that the import will create. */
export class CollectionResolver {
  /** A context whose records contain the new collections. The commit checks the plan. */
  readonly context: OperationContext;
  private readonly destination: Destination;
  private readonly tables: Tables;
  private readonly collectionsByName = new Map<string, Collection>();

  constructor(context: OperationContext, destination: Destination) {
    const collections = getSortedCollections(context.records);
    this.destination = destination;
    this.tables = createTables({ collections });
    const records: Records = { ...this.tables, settings: context.records.settings };
    this.context = { ...context, records, isPlusActive: true };
    if (destination.kind !== 'fromColumn') return;
    for (const collection of collections) {
      this.collectionsByName.set(getNameKey(collection.name), collection);
    }
  }

  /** Consumes the row's collection cell if the returned collection has that name. */
  resolveCollection(reader: RowReader): Collection {
    const statedName = joinLines(reader.getText('collection'));
    const collection = this.findCollection(statedName);
    if (statedName && normalizeForSearch(statedName) === normalizeForSearch(collection.name)) {
      reader.consumeText('collection');
    }
    return collection;
  }

  private findCollection(statedName: string): Collection {
    const { destination, context } = this;
    if (destination.kind === 'existing') {
      return getRequiredRecord(context.records.collections, destination.collectionId);
    }
    const isNameUsable = statedName && isWithinLength(statedName, MAX_COLLECTION_NAME_LENGTH);
    const name = destination.kind === 'fromColumn' && isNameUsable ? statedName : destination.name;
    return this.collectionsByName.get(getNameKey(name)) ?? this.addCollection(name);
  }

  private addCollection(name: string): Collection {
    const id = this.context.createId();
    applyChangeSet(this.tables, createCollection(this.context, { id, name }));
    const collection = getRequiredRecord(this.tables.collections, id);
    this.collectionsByName.set(getNameKey(name), collection);
    return collection;
  }
}

function getNameKey(name: string): string {
  return name.normalize('NFC').toLowerCase();
}
