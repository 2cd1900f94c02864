// Recognizes the words for categories, grades, statuses and value sources.

import type { Category, ItemStatus, ValueSource } from '../../constants/enums';
import {
  CATEGORY_LABELS,
  CONDITION_LABELS,
  STATUS_LABELS,
  VALUE_SOURCE_LABELS,
} from '../../constants/labels';
import { normalizeForSearch } from '../../utils/text';

export interface Term<Value> {
  value: Value;
  /** False for a synonym, which says more than `value` does: "Painting" for `art`. */
  isExact: boolean;
}

export type TermParser<Value> = (text: string) => Term<Value> | undefined;

/** Ignores case, accents, punctuation and a plural "s". */
function getTermKey(text: string): string {
  return normalizeForSearch(text).replace(/[\s_.-]|((?<=ch)e)?s$/g, '');
}

function createTermParser<Value extends string>(
  labels: Record<Value, string>,
  synonyms: Partial<Record<Value, string>> = {},
): TermParser<Value> {
  const termsByKey = new Map<string, Term<Value>>();
  for (const value of Object.keys(labels) as Value[]) {
    for (const synonym of synonyms[value]?.split(', ') ?? []) {
      termsByKey.set(getTermKey(synonym), { value, isExact: false });
    }
    termsByKey.set(getTermKey(labels[value]), { value, isExact: true });
  }
  return (text) => (text === '' ? undefined : termsByKey.get(getTermKey(text)));
}

export const parseCategory = createTermParser<Category>(CATEGORY_LABELS, {
  watch: 'wristwatch, pocket watch, timepiece',
  jewelry: 'jewellery, ring, necklace, bracelet, earring, brooch, pendant',
  art: 'artwork, fine art, painting, print, drawing, watercolor, sculpture, photograph',
  coin: 'bullion, numismatics',
  card: 'trading card, sports card',
  sneaker: 'shoe, trainer',
  instrument: 'musical instrument, guitar, violin, piano',
  memorabilia: 'autograph, sports memorabilia',
});

// Grades have no synonyms: translating "Near Mint" into this scale would regrade the item.
export const parseCondition = createTermParser(CONDITION_LABELS);

export const parseStatus = createTermParser<ItemStatus>(STATUS_LABELS, {
  owned: 'own, have, available, in stock, in collection, for sale, listed, unsold, not sold',
  lost: 'lost, stolen',
});

export const parseValueSource = createTermParser<ValueSource>(VALUE_SOURCE_LABELS, {
  owner_estimate: 'estimate, owner',
  appraisal: 'appraised, appraiser',
  insurance_schedule: 'insurance, insured, insurer',
  market_reference: 'market',
});

/** Returns the first value that a word of `text` names, such as `watch` for "my-watches.csv". */
export function findTerm<Value>(text: string, parseTerm: TermParser<Value>): Value | undefined {
  return text
    .split(/[^\p{L}]+/u)
    .map(parseTerm)
    .find(Boolean)?.value;
}
