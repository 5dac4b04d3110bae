/** Titles and names. */
export const MAX_NAME_LENGTH = 80;

/** Locations, contact notes and captions. */
export const MAX_SHORT_TEXT_LENGTH = 200;

/** Notes, descriptions and instructions. */
export const MAX_LONG_TEXT_LENGTH = 2000;
