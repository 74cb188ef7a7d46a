import { getCenter, type GrayImage } from '../image/grayImage.ts';
import { isGlyphSized } from '../segmentation/segments.ts';
import { FIRST_READER } from './readers.ts';
import { readText, sliceSegment, type Word } from './readSegment.ts';

// Lengths in text heights.
const MIN_SPACE = 0.38;
/** The sides of "1" and "l" leave a gap like a space, but their centres stay closer than this. */
const MIN_PITCH_ACROSS_SPACE = 1.02;
const MIN_CERTAIN_SPACE = 0.6;
/** Between digits a narrower gap may hold a faded separator, which the check of the number reports. */
const MIN_SPACE_IN_NUMBER = 0.8;

/** Returns the indexes of the components that follow a space. */
function findSpaces({ segment, text }: Word): number[] {
  const { components, textHeight } = segment;
  const isNumber = /^[^\p{L}]+$/u.test(text) && !text.includes('/');
  let inkRight = -Infinity;
  return components.flatMap((component, index) => {
    const previous = components[index - 1];
    const gap = (component.left - inkRight) / textHeight;
    inkRight = Math.max(inkRight, component.right);
    if (
      previous === undefined ||
      ![previous, component].every((glyph) => isGlyphSized(glyph, textHeight))
    )
      return [];
    if (isNumber) return gap >= MIN_SPACE_IN_NUMBER ? [index] : [];
    const pitch = (getCenter(component).x - getCenter(previous).x) / textHeight;
    return gap >= MIN_CERTAIN_SPACE || (gap >= MIN_SPACE && pitch >= MIN_PITCH_ACROSS_SPACE)
      ? [index]
      : [];
  });
}

/** Reads the parts of a word again where Tesseract missed a space: "5,1 IU/l" is not "5,11U/l". */
export async function splitMergedWords(image: GrayImage, word: Word): Promise<Word[]> {
  // Spaced letters, as in a heading, are one word. Only a lost space beside a digit changes a result.
  const spaces = /\d/.test(word.text) ? findSpaces(word) : [];
  if (spaces.length === 0) return [word];

  const words: Word[] = [];
  for (const [index, start] of [0, ...spaces].entries()) {
    const segment = sliceSegment(word.segment, start, spaces[index]);
    words.push({ ...(await readText(image, segment, FIRST_READER)), segment });
  }
  return words;
}
