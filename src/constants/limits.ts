/** Text limits, in Unicode code points. */
export const MAX_TITLE_LENGTH = 200;
export const MAX_BODY_LENGTH = 200_000;
export const MAX_REALIZED_NOTE_LENGTH = 200;
export const MAX_TAG_NAME_LENGTH = 30;
