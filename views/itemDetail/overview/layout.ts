// Dimensions, in points, that the parts of the Overview tab share.

export const HEADER_HEIGHT = 60;

/** How far the rounded top of the content covers the picture above it. */
export const SHEET_OVERLAP = 24;
