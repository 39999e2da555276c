/** The API refuses longer values, so inputs stop at these lengths. */
export const MAX_SHORT_TEXT_LENGTH = 255;
export const MAX_LONG_TEXT_LENGTH = 10_000;
