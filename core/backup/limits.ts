// The version and the size limits of the backup format.

export const BACKUP_SCHEMA_VERSION = 1;
export const MAX_PART_BYTE_COUNT = 200_000_000;
/** Exceeds the parts that `MAX_RECORD_COUNT` photos of the largest size fill. */
export const MAX_PART_COUNT = 100_000;
export const MAX_PHOTO_BYTE_COUNT = 20_000_000;
/** Holds the largest photo in base64, with room for its other fields and for escaped slashes. */
export const MAX_RECORD_BYTE_COUNT = 28_000_000;
/** An item with the most custom fields has about 1,500 tokens. */
export const MAX_RECORD_TOKEN_COUNT = 10_000;
export const MAX_NESTING_DEPTH = 16;
