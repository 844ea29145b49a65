/** The renderer holds a whole PDF in memory. These allow over ten years of daily writing. */
export const MAX_PDF_SCRIPT_COUNT = 4_000;
export const MAX_PDF_CHARACTER_COUNT = 8_000_000;
