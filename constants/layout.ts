// Dimensions, in points, that several screens share.

export const SCREEN_MARGIN = 20;
export const MIN_TOUCH_TARGET = 44;

/** The bottom padding that keeps scrolled content clear of a floating button. */
export const FLOATING_BUTTON_CLEARANCE = 96;
