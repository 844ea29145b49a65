export const SEARCH_DEBOUNCE_MS = 200;
export const AUTOSAVE_DEBOUNCE_MS = 1000;
/** Longest interval between saves during continuous typing. */
export const AUTOSAVE_MAX_WAIT_MS = 5000;
export const TOAST_DURATION_MS = 5000;
export const FADE_DURATION_MS = 200;
export const SHEET_CLOSE_DURATION_MS = 200;
export const SPRING_CONFIG = { damping: 22, stiffness: 220, mass: 0.6 } as const;
/** A second tap within this interval is taken as part of the first. */
export const DOUBLE_TAP_INTERVAL_MS = 500;
