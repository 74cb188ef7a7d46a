import type { Page } from '../geometry/straightenPage.ts';
import { getWidth, rotateHalfTurn } from '../image/grayImage.ts';
import { getMeanConfidence } from '../imageQuality.ts';
import { findSegments, type Segment } from '../segmentation/segments.ts';

import { mapConcurrently } from './mapConcurrently.ts';
import { FIRST_READER } from './readers.ts';
import { readWords, sliceSegment } from './readSegment.ts';

const SAMPLE_COUNT = 8;
const MAX_SAMPLE_COMPONENT_COUNT = 12;
/** In text heights. */
const MIN_SAMPLE_WIDTH = 4;
/** Text that is upside down stays far below this confidence. */
const UPRIGHT_CONFIDENCE = 0.75;

export interface SegmentedPage extends Page {
  segments: Segment[];
  /** The mean confidence of a sample of the segments, from 0 to 1. */
  sampleConfidence: number;
}

async function segmentAndSample(page: Page): Promise<SegmentedPage> {
  const segments = findSegments(page);
  const longSegments = segments.filter(
    (segment) => getWidth(segment) >= MIN_SAMPLE_WIDTH * segment.textHeight,
  );
  const stride = Math.ceil(longSegments.length / SAMPLE_COUNT);
  const samples = longSegments
    .filter((_, index) => index % stride === 0)
    .map((segment) => sliceSegment(segment, 0, MAX_SAMPLE_COMPONENT_COUNT));
  const words = (
    await mapConcurrently(samples, (sample) => readWords(page.image, sample, FIRST_READER))
  ).flat();

  return { ...page, segments, sampleConfidence: getMeanConfidence(words) };
}

/** Segments `page`, turned by 180 degrees if a sample of its text reads better that way. */
export async function orientPage(page: Page): Promise<SegmentedPage> {
  const unturnedPage = await segmentAndSample(page);
  if (unturnedPage.sampleConfidence >= UPRIGHT_CONFIDENCE) return unturnedPage;
  const turnedPage = await segmentAndSample({ ...page, image: rotateHalfTurn(page.image) });
  return turnedPage.sampleConfidence > unturnedPage.sampleConfidence ? turnedPage : unturnedPage;
}
