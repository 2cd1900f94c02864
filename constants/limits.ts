// Limits on what a record may hold.

export const MAX_COLLECTION_NAME_LENGTH = 60;
export const MAX_TITLE_LENGTH = 120;
export const MAX_SERIAL_NUMBER_LENGTH = 80;
export const MAX_LINE_LENGTH = 200;
export const MAX_NOTES_LENGTH = 10_000;
export const MAX_CUSTOM_FIELD_COUNT = 100;
export const MAX_AMOUNT_CENTS = 99_999_999_999;
export const MIN_YEAR = 1000;
export const MAX_REPEAT_MONTHS = 120;

export const MAX_ITEM_PHOTO_COUNT = 20;
export const MAX_PHOTO_SIDE_PX = 2560;
export const THUMBNAIL_SIDE_PX = 400;

export const FREE_COLLECTION_LIMIT = 1;
export const FREE_ITEM_LIMIT = 10;
