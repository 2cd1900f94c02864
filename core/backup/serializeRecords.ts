// Converts stored records to the records of the backup format.

import { convertToMajorUnits } from '../../utils/amounts';
import type { RowByTableName, TableName } from '../storage/records';

type Serializers = { [Name in TableName]: (row: RowByTableName[Name]) => object };

const SERIALIZERS: Serializers = {
  collections: (collection) => collection,
  items: ({ acquisitionPriceCents, ...item }) => ({
    ...item,
    acquisitionPrice: convertOptionalAmount(acquisitionPriceCents),
    // The format has only these two statuses. An import derives `lost` from the events.
    status: item.status === 'sold' ? 'sold' : 'owned',
  }),
  events: ({ amountCents, ...event }) => ({ ...event, amount: convertOptionalAmount(amountCents) }),
  values: ({ amountCents, ...entry }) => ({ ...entry, amount: convertToMajorUnits(amountCents) }),
  reminders: (reminder) => reminder,
  photos: ({ filePath, ...photo }) => photo,
};

/** Returns the JSON of `row`. A photo's JSON has neither its path nor its bytes. */
export function serializeRecord<Name extends TableName>(
  tableName: Name,
  row: RowByTableName[Name],
): string {
  return JSON.stringify(SERIALIZERS[tableName](row));
}

function convertOptionalAmount(amountCents: number | null): number | null {
  return amountCents === null ? null : convertToMajorUnits(amountCents);
}
