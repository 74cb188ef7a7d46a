import { uniteBoxes } from '../../layout/geometry.ts';
import { getCenter } from '../image/grayImage.ts';
import type { Word } from './readSegment.ts';

const MIN_CLEAR_CONFIDENCE = 0.8;
const MIN_CLEAR_LENGTH = 3;
/** In text heights. Covers a column of flags or short units beside the last clear column. */
const MARGIN = 4;

/** Removes what was read from the page's edge and the surface beyond it: unclear words outside the text. */
export function removeClutter(words: Word[], textHeight: number): Word[] {
  const clearWords = words.filter(
    ({ text, confidence }) => confidence >= MIN_CLEAR_CONFIDENCE && text.length >= MIN_CLEAR_LENGTH,
  );
  const { left, top, right, bottom } = uniteBoxes(clearWords.map((word) => word.segment));
  const margin = MARGIN * textHeight;
  return words.filter(({ segment, text, confidence }) => {
    const { y } = getCenter(segment);
    if (y < top - margin || y > bottom + margin) return false;
    const isBesideText = segment.right < left - margin || segment.left > right + margin;
    return !isBesideText || confidence >= MIN_CLEAR_CONFIDENCE || text.includes('/');
  });
}
