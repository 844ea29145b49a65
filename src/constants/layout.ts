/** Layout dimensions, in points. */
export const TWO_PANE_MIN_WIDTH = 768;
export const TAB_BAR_HEIGHT = 64;
export const SHEET_MAX_WIDTH = 520;
export const NEW_SCRIPT_BUTTON_SIZE = 64;
export const GUTTER = 16;
