import type { Component } from '../image/components.ts';
import { getCenter } from '../image/grayImage.ts';

const MIN_LEADER_MARK_COUNT = 3;
/** In text heights. Spaced leaders (". . .") have the widest gaps. */
const MAX_LEADER_GAP = 1.7;
const MAX_LEADER_OFFSET = 0.15;

/** Whether a glyph stands between or beneath two marks, as in "1.2.3" or in an umlaut. */
function isInterrupted(
  first: Component,
  second: Component,
  glyphs: Component[],
  textHeight: number,
): boolean {
  const { y } = getCenter(first);
  const margin = 0.2 * textHeight;
  return glyphs.some(
    (glyph) =>
      glyph.right > first.right + 1 &&
      glyph.left < second.left - 1 &&
      y > glyph.top - margin &&
      y < glyph.bottom + margin,
  );
}

/** Removes dot leaders and dashed rules, which Tesseract reads as letters and digits. */
export function removeLeaders(
  marks: Component[],
  glyphs: Component[],
  textHeight: number,
): Component[] {
  const sequences: Component[][] = [];
  let openSequences: Component[][] = [];
  for (const mark of marks.toSorted((first, second) => first.left - second.left)) {
    openSequences = openSequences.filter(
      (sequence) => mark.left - sequence.at(-1)!.right <= MAX_LEADER_GAP * textHeight,
    );
    const sequence = openSequences.findLast((openSequence) => {
      const last = openSequence.at(-1)!;
      const offset = Math.abs(getCenter(mark).y - getCenter(last).y);
      return (
        offset <= MAX_LEADER_OFFSET * textHeight && !isInterrupted(last, mark, glyphs, textHeight)
      );
    });
    if (sequence === undefined) {
      sequences.push([mark]);
      openSequences.push(sequences.at(-1)!);
    } else {
      sequence.push(mark);
    }
  }
  return sequences.filter((sequence) => sequence.length < MIN_LEADER_MARK_COUNT).flat();
}
