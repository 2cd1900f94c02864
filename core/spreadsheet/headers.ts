// Guesses the field that a column header names, and encodes custom fields as headers.

import { CURRENCY_CODES } from '../../constants/currencies';
import { MAX_LINE_LENGTH } from '../../constants/limits';
import { normalizeForSearch } from '../../utils/text';
import { createCustomField, isShownInReportsByDefault } from '../records/customFields';
import type { CustomField } from '../records/types';
import { shortenText } from './cellText';
import { type Field, FIELD_LABELS, FIELDS, type Mapping } from './fields';
import type { Column } from './table';

/** Other names of each field, best match first. Word order is ignored. */
const SYNONYMS: Record<Field, string> = {
  collection: 'collection name',
  title: 'name, item, object, product, piece, artwork, card, titel, titre, titulo, nom, nombre',
  category: 'type, kind, classification, kategorie, categorie, categoria',
  maker:
    'brand, manufacturer, make, artist, creator, designer, author, maker name, brand name, ' +
    'artist name, hersteller, marke, marque, marca',
  model: 'model name, model number, reference, reference number, ref, ref number, modell, modelo',
  serialNumber: 'serial, sn, s n, seriennummer, numero de serie',
  description: 'details, notes, note, comments, comment, remarks, beschreibung, descripcion',
  condition: 'condition grade, grade, zustand, etat',
  conditionNotes: 'condition note, condition report, condition details',
  acquiredOn: 'purchase on, purchase, purchase when, purchase year, kaufdatum, date d achat',
  acquiredFrom: 'purchase source, purchase where, seller, vendor, dealer, supplier, source',
  price:
    'purchase amount, purchase cost, purchase for, price paid, amount paid, paid, cost, ' +
    'cost price, cost basis, unit cost, price, unit price, kaufpreis, preis, prix, precio',
  priceCurrency: 'purchase price currency, price currency, cost currency',
  value:
    'value, value amount, insurance value, appraisal value, appraisal, estimate value, ' +
    'replacement value, market value, estimate, worth, market price, market, wert, valeur, valor',
  valueCurrency: 'declared value currency',
  valueDate: 'value on, value as, appraisal date, appraisal on, estimate date',
  valueSource: 'value basis, value type',
  valueNote: 'value notes',
  status: 'ownership, ownership status, sale, is sale',
  saleDate: 'sale on, sale when, verkaufsdatum',
  salePrice: 'sale amount, sale for, proceeds, verkaufspreis',
  saleCurrency: 'sale price currency',
  buyer: 'sale to, buyer name, purchaser, kaufer',
  lossDate: 'date lost, date stolen',
  currency: 'currency code, ccy, wahrung, devise, moneda',
  quantity: 'qty, count, copies, pieces, anzahl, menge, quantite, cantidad',
};

const WORD_REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/\b(purchased|bought|buy|acquired|acquisition)\b/g, 'purchase'],
  [/\b(sold|sell|selling)\b/g, 'sale'],
  [/\b(valued|valuation)\b/g, 'value'],
  [/\bappraised\b/g, 'appraisal'],
  [/\binsured\b/g, 'insurance'],
  [/\b(estimated|est)\b/g, 'estimate'],
  [/\b(no|nr|num)\b/g, 'number'],
  [/\btime\b/g, 'date'],
  [/\b(of|the|my|current|final)\b/g, ''],
  // A leading noun for the object itself adds nothing: "Watch model" is "Model".
  [/^(item|object|product|piece|artwork|watch|card|coin|sneaker|instrument) (?=\S)/, ''],
];

const SHOWN_SUFFIX = ' [in reports]';
const HIDDEN_SUFFIX = ' [not in reports]';
const MAX_FIELD_HEADER_LENGTH = 60;

interface HeaderMatch {
  field: Field;
  /** Lower is better. */
  rank: number;
}

const MATCHES_BY_KEY = new Map<string, HeaderMatch>(
  FIELDS.flatMap((field) =>
    [FIELD_LABELS[field], ...SYNONYMS[field].split(', ')].map(
      (name, rank) => [getHeaderKey(name), { field, rank }] as const,
    ),
  ),
);

function getHeaderKey(header: string): string {
  const words = header
    .replace(/\([^)]*\)|\[[^\]]*\]/g, ' ')
    .replace(/\b[A-Z]{3}\b/g, (word) => (CURRENCY_CODES.has(word) ? ' ' : word))
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/#/g, ' number ');
  let text = normalizeForSearch(words.replace(/[^\p{L}\p{M}\p{N}%]+/gu, ' '));
  for (const [pattern, word] of WORD_REPLACEMENTS) text = text.replace(pattern, word);
  return text.split(' ').filter(Boolean).sort().join(' ');
}

function hasReportSuffix(header: string): boolean {
  return header.endsWith(SHOWN_SUFFIX) || header.endsWith(HIDDEN_SUFFIX);
}

function matchHeader(header: string): HeaderMatch | undefined {
  if (header.length > MAX_FIELD_HEADER_LENGTH || hasReportSuffix(header)) return undefined;
  return MATCHES_BY_KEY.get(getHeaderKey(header));
}

export function isFieldHeader(header: string): boolean {
  return matchHeader(header) !== undefined;
}

/** Of several columns that name one field, a column with data wins, then the best name. */
export function guessMapping(columns: readonly Column[]): Mapping {
  const candidates = columns.flatMap(({ index, header, samples }) => {
    const match = matchHeader(header);
    return match ? [{ ...match, index, isEmpty: samples.length === 0 }] : [];
  });
  candidates.sort((a, b) => Number(a.isEmpty) - Number(b.isEmpty) || a.rank - b.rank);

  const mapping: Mapping = {};
  for (const { field, index } of candidates) mapping[field] ??= index;
  return mapping;
}

/** Adds a suffix only where the bare label would not import as the same custom field. */
export function formatCustomHeader({ label, showInReports }: CustomField): string {
  const isLabelSufficient =
    showInReports === isShownInReportsByDefault(label) &&
    !isFieldHeader(label) &&
    !hasReportSuffix(label);
  if (isLabelSufficient) return label;
  return label + (showInReports ? SHOWN_SUFFIX : HIDDEN_SUFFIX);
}

/** Returns the custom field that `header` names, with an empty value. */
export function parseCustomHeader(header: string): CustomField {
  if (!hasReportSuffix(header)) return createCustomField(shortenText(header, MAX_LINE_LENGTH), '');
  const label = shortenText(header.slice(0, header.lastIndexOf(' [')), MAX_LINE_LENGTH);
  return { label, value: '', showInReports: header.endsWith(SHOWN_SUFFIX) };
}
