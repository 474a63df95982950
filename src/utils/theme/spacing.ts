export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = 8;
/** The least that a thumb can hit. */
export const TOUCH = 44;
/** On a tablet or a desktop, the app keeps to a column this wide. */
export const COLUMN_WIDTH = 520;
export const PRESSED_OPACITY = 0.6;
