// The Item Editor's form: its initial values, its validation and its conversion to item fields.

import { z } from 'zod';

import { CATEGORIES, CONDITION_GRADES } from '../../constants/enums';
import type { RootParamList } from '../../constants/routes';
import type { CalendarDate } from '../../utils/calendarDates';
import type { Formatter } from '../../utils/formatter';
import type { Records } from '../storage/records';
import { isIdentifierLabel } from './customFields';
import {
  createMoneyInput,
  createOptionalDateSchema,
  createOptionalMoneySchema,
} from './inputSchemas';
import type { ItemInput } from './items';
import { customFieldSchema, itemFieldsSchema } from './schemas';
import type { Item } from './types';

export type ItemEditorParams = RootParamList['ItemEditor'];

const customFieldInputSchema = z.object({
  label: z.string(),
  value: z.string(),
  showInReports: z.boolean(),
});

/** Accepts any content of the inputs, valid or not, as a draft holds it. */
export const itemFormValuesSchema = z.object({
  title: z.string(),
  category: z.enum(CATEGORIES),
  maker: z.string(),
  model: z.string(),
  serialNumber: z.string(),
  acquiredOn: z.string(),
  price: z.object({ amountText: z.string(), currency: z.string() }),
  acquiredFrom: z.string(),
  declaresPriceAsValue: z.boolean(),
  conditionGrade: z.enum(CONDITION_GRADES).nullable(),
  conditionNotes: z.string(),
  description: z.string(),
  customFields: z.array(customFieldInputSchema),
});

export type ItemFormValues = z.infer<typeof itemFormValuesSchema>;
export type ItemFormOutput = Pick<ItemInput, 'fields' | 'declaresPriceAsValue'>;

// Blank rows are dropped after validation, so that an error keeps the index of its row.
const customFieldsSchema = z
  .array(
    customFieldInputSchema
      .transform((field) => (field.label.trim() || field.value.trim() ? field : null))
      .pipe(customFieldSchema.nullable()),
  )
  .transform((fields) => fields.filter((field) => field !== null));

export function createItemFormSchema(
  { decimalSeparator, dayMonthOrder }: Formatter,
  today: CalendarDate,
  storedItem: Item | undefined,
): z.ZodType<ItemFormOutput, ItemFormValues> {
  const storedDate = storedItem?.acquiredOn;
  // An imported item can have a currency without a price.
  const unpricedCurrency =
    storedItem?.acquisitionPriceCents === null ? storedItem.acquisitionCurrency : null;
  const validationSchema = itemFieldsSchema
    .extend({
      acquiredOn: createOptionalDateSchema({ dayMonthOrder, today, storedDate }),
      price: createOptionalMoneySchema(decimalSeparator),
      declaresPriceAsValue: z.boolean(),
      customFields: customFieldsSchema,
    })
    .transform(({ price, declaresPriceAsValue, ...fields }) => ({
      declaresPriceAsValue,
      fields: {
        ...fields,
        acquisitionPriceCents: price?.amountCents ?? null,
        acquisitionCurrency: price?.currency ?? unpricedCurrency,
      },
    }));
  return itemFormValuesSchema
    .transform((values): z.input<typeof validationSchema> => values)
    .pipe(validationSchema);
}

export function getInitialItemValues(
  records: Records,
  { decimalSeparator, formatDate }: Formatter,
  { collectionId, itemId, duplicateOfItemId }: ItemEditorParams,
): ItemFormValues {
  const originalItem = records.items.getById(duplicateOfItemId);
  const item = records.items.getById(itemId) ?? (originalItem && getDuplicateFields(originalItem));
  const siblings = records.items.getByParent(collectionId);
  const currency =
    item?.acquisitionCurrency ??
    getLatestItem(siblings.filter(({ acquisitionCurrency }) => acquisitionCurrency !== null))
      ?.acquisitionCurrency ??
    records.settings.defaultCurrency;

  return {
    title: item?.title ?? '',
    category: item?.category ?? getLatestItem(siblings)?.category ?? 'other',
    maker: item?.maker ?? '',
    model: item?.model ?? '',
    serialNumber: item?.serialNumber ?? '',
    acquiredOn: item?.acquiredOn ? formatDate(item.acquiredOn) : '',
    price: createMoneyInput(item?.acquisitionPriceCents ?? null, currency, decimalSeparator),
    acquiredFrom: item?.acquiredFrom ?? '',
    declaresPriceAsValue: true,
    conditionGrade: item?.conditionGrade ?? null,
    conditionNotes: item?.conditionNotes ?? '',
    description: item?.description ?? '',
    customFields: item?.customFields ?? [],
  };
}

/** Leaves out what identifies one object, and the acquisition, which starts its history. */
function getDuplicateFields(item: Item): Item {
  return {
    ...item,
    serialNumber: null,
    acquiredOn: null,
    acquiredFrom: null,
    acquisitionPriceCents: null,
    customFields: item.customFields.filter(({ label }) => !isIdentifierLabel(label)),
  };
}

function getLatestItem(items: readonly Item[]): Item | undefined {
  let latestItem: Item | undefined;
  for (const item of items) {
    if (!latestItem || item.createdAt >= latestItem.createdAt) latestItem = item;
  }
  return latestItem;
}
