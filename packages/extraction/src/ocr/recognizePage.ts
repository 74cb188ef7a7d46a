import type { TextToken } from '../textToken.ts';
import { decodeImage } from './image/decodeImage.ts';
import { preparePage } from './preparePage.ts';
import { mapConcurrently } from './recognition/mapConcurrently.ts';
import { orientPage } from './recognition/orientPage.ts';
import { FIRST_READER, SECOND_READER } from './recognition/readers.ts';
import { readText, readWords } from './recognition/readSegment.ts';
import { startWorkers } from './recognition/workerPool.ts';

/** Starts the workers that every page needs. Optional: `recognizePage` starts them on demand. */
export async function warmUpOcr(): Promise<void> {
  await Promise.all([startWorkers(FIRST_READER.model), startWorkers(SECOND_READER.model)]);
}

/** Reads the words of a JPEG, PNG or WebP image, positioned on the upright, straightened page. */
export async function recognizePage(bytes: Uint8Array): Promise<TextToken[]> {
  const preparedPage = preparePage(await decodeImage(bytes));
  if (preparedPage === null) return [];

  const { image, segments } = await orientPage(preparedPage);
  const words = await mapConcurrently(segments, (segment) =>
    readWords(image, segment, FIRST_READER),
  );
  return mapConcurrently(words.flat(), async ({ text, confidence, segment }) => {
    const { left, right, baseline, textHeight } = segment;
    const token = {
      text,
      confidence,
      left,
      right,
      top: baseline - 1.1 * textHeight,
      bottom: baseline + 0.3 * textHeight,
    };
    if (!/\d/.test(text)) return token;
    return { ...token, secondReading: (await readText(image, segment, SECOND_READER)).text };
  });
}
