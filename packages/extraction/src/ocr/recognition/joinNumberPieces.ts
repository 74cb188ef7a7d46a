import { selectComponents } from '../segmentation/segments.ts';
import type { Word } from './readSegment.ts';

// Gaps in text heights. A space is at least 0.4 wide, with the bearings of the digits beside it.
const MAX_DIGIT_GAP = 0.3;
/** A monospaced font leaves this much on either side of a point. */
const MAX_SEPARATOR_GAP = 0.55;

function isOneNumber(first: Word, second: Word): boolean {
  const { baseline, textHeight, components, right } = first.segment;
  if (!/^[^\p{L}]*\d[.,]?$/u.test(first.text) || !/^[.,]?\d[^\p{L}]*$/u.test(second.text))
    return false;
  const gap = (second.segment.left - right) / textHeight;
  const boundaryComponents = [components.at(-1), second.segment.components[0]];
  const hasSeparator = boundaryComponents.some(
    (component) => (component?.top ?? 0) > baseline - 0.4 * textHeight,
  );
  const hasDecimals = /\d[.,]\d{1,2}(?!\d)/.test(`${first.text} ${second.text}`);
  return hasSeparator ? gap <= MAX_SEPARATOR_GAP && !hasDecimals : gap <= MAX_DIGIT_GAP;
}

/** Joins the words of one segment that are pieces of a number: "4" and ".31", or "1" and "31". */
export function joinNumberPieces(words: Word[]): Word[] {
  const joinedWords: Word[] = [];
  for (const word of words) {
    const previous = joinedWords.at(-1);
    if (previous === undefined || !isOneNumber(previous, word)) {
      joinedWords.push(word);
      continue;
    }
    joinedWords.splice(-1, 1, {
      text: previous.text + word.text,
      confidence: Math.min(previous.confidence, word.confidence),
      segment: selectComponents(word.segment, [
        ...previous.segment.components,
        ...word.segment.components,
      ]),
    });
  }
  return joinedWords;
}
