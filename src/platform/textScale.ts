/** A phone scales each piece of text by itself. */
export const TEXT_SCALE: number = 1;
