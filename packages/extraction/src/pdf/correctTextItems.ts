import type { DrawnCharacter } from './listDrawnCharacters.ts';

/** In font sizes. The space of a narrow font is 0.22 wide; pdf.js inserts one from 0.1. */
const MIN_SPACE_WIDTH = 0.2;

/** `characters` are those of `text`, without its whitespace. */
function removeFalseSpaces(text: string, characters: DrawnCharacter[]): string {
  const pieces = (text.match(/\s*\S/g) ?? []).map((piece, index) => {
    const gap = characters[index]?.gapBefore ?? Infinity;
    return gap >= 0 && gap < MIN_SPACE_WIDTH ? piece.trim() : piece;
  });
  return pieces.join('');
}

/**
 * Removes the spaces that pdf.js infers from kerning, which would split "112" into "1 12", and the
 * items that leave no mark. Those include a scanner's OCR layer, whose errors would otherwise pass
 * as exact text. `items` must be in drawing order.
 */
export function correctTextItems<Item extends { str: string }>(
  items: Item[],
  characters: DrawnCharacter[],
): Item[] {
  const pageText = characters.map((character) => character.text).join('');
  let cursor = 0;
  return items.flatMap((item) => {
    const text = item.str.replace(/\s/g, '');
    const start = pageText.indexOf(text, cursor);
    if (start === -1) return [item];
    cursor = start + text.length;
    if (characters[start]?.isVisible === false) return [];
    return [{ ...item, str: removeFalseSpaces(item.str, characters.slice(start, cursor)) }];
  });
}
