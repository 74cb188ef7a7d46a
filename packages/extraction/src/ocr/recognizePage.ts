import type { TextToken } from '../textToken.ts';
import { alignRows, getAnchor } from './geometry/alignRows.ts';
import { getStraightY, type RowField } from './geometry/rowField.ts';
import { decodeImage } from './image/decodeImage.ts';
import { preparePage } from './preparePage.ts';
import { joinNumberPieces } from './recognition/joinNumberPieces.ts';
import { mapConcurrently } from './recognition/mapConcurrently.ts';
import { orientPage } from './recognition/orientPage.ts';
import { FIRST_READER, SECOND_READER } from './recognition/readers.ts';
import { readWords } from './recognition/readSegment.ts';
import { removeClutter } from './recognition/removeClutter.ts';
import { splitMergedWords } from './recognition/splitMergedWords.ts';
import { verifyWord, type VerifiedWord } from './recognition/verifyWord.ts';
import { startWorkers } from './recognition/workerPool.ts';

/** A token's box is that of its font, as in a PDF's text layer. In text heights from the baseline. */
const ASCENT = 1.1;
const DESCENT = 0.3;

function buildToken({ segment, ...reading }: VerifiedWord, rowField: RowField): TextToken {
  const { left, right, textHeight } = segment;
  const baseline = getStraightY(rowField, getAnchor(segment));
  return {
    ...reading,
    left,
    right,
    top: baseline - ASCENT * textHeight,
    bottom: baseline + DESCENT * textHeight,
  };
}

/** Starts the workers that every page needs. Optional: `recognizePage` starts them on demand. */
export async function warmUpOcr(): Promise<void> {
  await Promise.all([startWorkers(FIRST_READER.model), startWorkers(SECOND_READER.model)]);
}

/** Reads the words of a JPEG, PNG or WebP image, positioned on the upright, straightened page. */
export async function recognizePage(bytes: Uint8Array): Promise<TextToken[]> {
  const preparedPage = await preparePage(await decodeImage(bytes));
  if (preparedPage === null) return [];

  const { image, segments, textHeight } = await orientPage(preparedPage);
  if (segments.length === 0) return [];
  const segmentWords = await mapConcurrently(segments, (segment) =>
    readWords(image, segment, FIRST_READER),
  );
  const textWords = removeClutter(segmentWords.flatMap(joinNumberPieces), textHeight);
  const splitWords = await mapConcurrently(textWords, (word) => splitMergedWords(image, word));
  const words = await mapConcurrently(splitWords.flat(), (word) => verifyWord(image, word));

  const rowField = alignRows(segments, textHeight);
  return words.filter((word) => word.text !== '').map((word) => buildToken(word, rowField));
}
