/** A4, in points. */
export const PDF_PAGE_SIZE = { width: 595, height: 842 } as const;

/** In points. The side margins leave a line of about 70 characters. */
export const PDF_PAGE_MARGINS = { top: 84, right: 90, bottom: 96, left: 90 } as const;
