// Explains a search result: which fields match, and where in their original text.

import { normalizeForSearch } from '../../utils/text';
import type { Item } from '../records/types';
import type { Records } from '../storage/records';
import { getSearchFields, type SearchField, SERIAL_NUMBER_LABEL } from './searchFields';
import { getSearchTerms } from './searchItems';
import { normalizeSerialNumber } from './searchKeys';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

export interface MatchExcerpts {
  title: TextSegment[];
  /** The other fields that hold the words missing from the title, cut to the match's context. */
  fields: { label: string; segments: TextSegment[] }[];
}

interface TextRange {
  start: number;
  end: number;
}

type Normalizer = (text: string) => string;

const LEADING_CONTEXT_LENGTH = 24;
const TRAILING_CONTEXT_LENGTH = 120;

export function getMatchExcerpts(records: Records, item: Item, query: string): MatchExcerpts {
  const terms = getSearchTerms(query);
  const normalizedTitle = normalizeForSearch(item.title);
  const missingTerms = terms.filter((term) => !normalizedTitle.includes(term));
  const title = splitAtMatches(item.title, terms, normalizeForSearch);
  if (missingTerms.length === 0) return { title, fields: [] };

  const serialNumber = item.serialNumber ?? '';
  const compactQuery = normalizeSerialNumber(query);
  if (compactQuery !== '' && normalizeSerialNumber(serialNumber).includes(compactQuery)) {
    const segments = splitAtMatches(serialNumber, [compactQuery], normalizeSerialNumber);
    return {
      title: [{ text: item.title, isMatch: false }],
      fields: [{ label: SERIAL_NUMBER_LABEL, segments: trimContext(segments) }],
    };
  }

  const fields = selectFields(getSearchFields(records, item), missingTerms).map((field) => ({
    label: field.label,
    segments: trimContext(
      splitAtMatches(field.text.replace(/\s+/g, ' '), field.terms, normalizeForSearch),
    ),
  }));
  return { title, fields };
}

/** Returns the first field that holds all `terms`, else the first field that holds each. */
function selectFields(
  fields: readonly SearchField[],
  terms: string[],
): (SearchField & { terms: string[] })[] {
  const candidates = fields.map((field) => {
    const normalizedText = normalizeForSearch(field.text);
    return { ...field, terms: terms.filter((term) => normalizedText.includes(term)) };
  });
  const completeField = candidates.find((field) => field.terms.length === terms.length);
  if (completeField) return [completeField];
  const firstFields = terms.map((term) => candidates.find((field) => field.terms.includes(term)));
  return candidates.filter((field) => firstFields.includes(field));
}

function splitAtMatches(
  text: string,
  terms: readonly string[],
  normalize: Normalizer,
): TextSegment[] {
  const ranges = terms
    .flatMap((term) => findRange(text, term, normalize) ?? [])
    .sort((a, b) => a.start - b.start);
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end } of ranges) {
    segments.push(
      { text: text.slice(offset, start), isMatch: false },
      { text: text.slice(Math.max(start, offset), end), isMatch: true },
    );
    offset = Math.max(offset, end);
  }
  segments.push({ text: text.slice(offset), isMatch: false });
  return segments.filter((segment) => segment.text !== '');
}

/**
 * Returns the first range of `text` whose normalized form contains `term`. Normalization changes
 * lengths ("ß" becomes "ss"), so the bounds are found by bisection and not by `indexOf`.
 */
function findRange(text: string, term: string, normalize: Normalizer): TextRange | undefined {
  const includesTerm = (start: number, end: number): boolean =>
    normalize(text.slice(start, end)).includes(term);
  if (!includesTerm(0, text.length)) return undefined;
  const end = findLowerBound(text.length, (index) => includesTerm(0, index));
  const matchLength = findLowerBound(end, (length) => includesTerm(end - length, end));
  // A combining mark belongs to the last matched letter.
  const markLength = /^\p{M}*/u.exec(text.slice(end))?.[0].length ?? 0;
  return { start: end - matchLength, end: end + markLength };
}

/** Returns the least integer from 0 to `maximum` for which the monotonic `predicate` is true. */
function findLowerBound(maximum: number, predicate: (value: number) => boolean): number {
  let low = 0;
  let high = maximum;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Shortens the text around the matches, so that the first match is visible on a narrow screen. */
function trimContext(segments: readonly TextSegment[]): TextSegment[] {
  return segments.map((segment, index) => {
    const characters = Array.from(segment.text);
    const maxLength = index === 0 ? LEADING_CONTEXT_LENGTH : TRAILING_CONTEXT_LENGTH;
    if (segment.isMatch || characters.length <= maxLength) return segment;
    if (index > 0) return { ...segment, text: `${characters.slice(0, maxLength).join('')}…` };
    const context = characters.slice(-maxLength).join('');
    return { ...segment, text: `…${context.slice(context.indexOf(' ') + 1)}` };
  });
}
