import type { Reader } from './readSegment.ts';

/** Reads the whole page. It has the largest input, and reads all three languages once accents are folded. */
export const FIRST_READER: Reader = { model: 'deu', textHeight: 27, stretch: 1 };
/** Reads numbers and doubtful words again. Its network was trained apart from the first. */
export const SECOND_READER: Reader = { model: 'spa', textHeight: 30, stretch: 1.15 };
/** Decides where the two disagree. */
export const THIRD_READER: Reader = { model: 'eng', textHeight: 30, stretch: 1.3 };
