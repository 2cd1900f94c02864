// The fields that a spreadsheet column can hold.

/** The headers of an export, in column order, and the names that the import shows. */
export const FIELD_LABELS = {
  collection: 'Collection',
  title: 'Title',
  category: 'Category',
  maker: 'Maker',
  model: 'Model',
  serialNumber: 'Serial number',
  description: 'Description',
  condition: 'Condition',
  conditionNotes: 'Condition notes',
  acquiredOn: 'Acquisition date',
  acquiredFrom: 'Acquired from',
  price: 'Purchase price',
  priceCurrency: 'Purchase currency',
  value: 'Declared value',
  valueCurrency: 'Value currency',
  valueDate: 'Value date',
  valueSource: 'Value source',
  valueNote: 'Value note',
  status: 'Status',
  saleDate: 'Sale date',
  salePrice: 'Sale price',
  saleCurrency: 'Sale currency',
  buyer: 'Buyer',
  lossDate: 'Loss date',
  currency: 'Currency',
  quantity: 'Quantity',
} as const;

export type Field = keyof typeof FIELD_LABELS;

export const FIELDS = Object.keys(FIELD_LABELS) as Field[];

export const DATE_FIELDS = ['acquiredOn', 'valueDate', 'saleDate', 'lossDate'] as const;
export type DateField = (typeof DATE_FIELDS)[number];

export const AMOUNT_FIELDS = ['price', 'value', 'salePrice'] as const;
export type AmountField = (typeof AMOUNT_FIELDS)[number];

export const CURRENCY_FIELD_BY_AMOUNT_FIELD: Record<AmountField, Field> = {
  price: 'priceCurrency',
  value: 'valueCurrency',
  salePrice: 'saleCurrency',
};

/** The column index of each mapped field. Every other column becomes a custom field. */
export type Mapping = Partial<Record<Field, number>>;

export function getMappedField(mapping: Mapping, columnIndex: number): Field | null {
  return FIELDS.find((field) => mapping[field] === columnIndex) ?? null;
}

/** Maps the column to `field`, or to a custom field if it is null. A field has one column. */
export function assignColumn(mapping: Mapping, columnIndex: number, field: Field | null): Mapping {
  const otherEntries = Object.entries(mapping).filter(([, index]) => index !== columnIndex);
  return Object.fromEntries(field ? [...otherEntries, [field, columnIndex]] : otherEntries);
}

/** A title comes from its own column, else from the maker and model, else from the description. */
export function hasTitleSource({ title, maker, model, description }: Mapping): boolean {
  return (title ?? maker ?? model ?? description) !== undefined;
}
