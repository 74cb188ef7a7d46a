import { joinNumberPieces } from './joinNumberPieces.ts';
import { mapConcurrently } from './mapConcurrently.ts';
import type { SegmentedPage } from './orientPage.ts';
import { isSpanishPage } from './pageLanguage.ts';
import { FIRST_READER } from './readers.ts';
import { readWords } from './readSegment.ts';
import { removeClutter } from './removeClutter.ts';
import { splitMergedWords } from './splitMergedWords.ts';
import { verifyWord, type VerifiedWord } from './verifyWord.ts';

/** Reads every segment, corrects the word boundaries, and verifies each word. */
export async function readPageWords({
  image,
  segments,
  textHeight,
}: SegmentedPage): Promise<VerifiedWord[]> {
  const segmentWords = await mapConcurrently(segments, (segment) =>
    readWords(image, segment, FIRST_READER),
  );
  const textWords = removeClutter(segmentWords.flatMap(joinNumberPieces), textHeight);
  const splitWords = await mapConcurrently(textWords, (word) => splitMergedWords(image, word));
  const isSpanish = isSpanishPage(textWords);
  const words = await mapConcurrently(splitWords.flat(), (word) =>
    verifyWord(image, word, isSpanish),
  );
  return words.filter((word) => word.text !== '');
}
