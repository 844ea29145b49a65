/** The renderer holds a whole PDF in memory. These allow eight years of daily writing. */
export const MAX_PDF_SCRIPT_COUNT = 3_000;
export const MAX_PDF_CHARACTER_COUNT = 6_000_000;
