// Builds the names of shared files from user text.

import { normalizeForSearch } from './text';

const MAX_PART_LENGTH = 60;

/**
 * Joins `parts` into a name such as "vitrine-inventory-watches-2027-01-11.pdf". The name is ASCII
 * without spaces, which the Android PDF view requires and which no file system or URI misreads.
 */
export function createFileName(parts: readonly string[], extension: string): string {
  const slug = ['vitrine', ...parts]
    .map((part) => normalizeForSearch(part).slice(0, MAX_PART_LENGTH))
    .join('-')
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/-$/, '');
  return `${slug}.${extension}`;
}
