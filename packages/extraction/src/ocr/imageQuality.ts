import { computeSum } from '../statistics.ts';
import { ExtractionError } from '../ExtractionError.ts';
import { INK_THRESHOLD } from './image/contrast.ts';
import { getLevelQuantile, type GrayImage } from './image/grayImage.ts';
import type { Reading } from './recognition/readSegment.ts';

// docs/ocr.md has the measurements behind these limits. Text heights are in pixels of the file.
const MIN_TEXT_HEIGHT = 5.5;
/** Below this height, a poor reading is due to the resolution rather than to blur. */
const SMALL_TEXT_HEIGHT = 9;
export const MIN_SAMPLE_CONFIDENCE = 0.35;
export const MIN_PAGE_CONFIDENCE = 0.65;
/** A page of results has more than ten times this share of ink. */
const MAX_BLANK_INK_SHARE = 0.002;

/** Returns the mean confidence of the characters, or 0 if there are none. */
export function getMeanConfidence(readings: Reading[]): number {
  const characterCount = computeSum(readings.map(({ text }) => text.length));
  const confidenceSum = computeSum(
    readings.map(({ text, confidence }) => text.length * confidence),
  );
  return confidenceSum / Math.max(1, characterCount);
}

/** Refuses an image in which no glyph was found, unless it is blank. */
export function assertBlank(inkImage: GrayImage): void {
  if (getLevelQuantile(inkImage, MAX_BLANK_INK_SHARE) >= INK_THRESHOLD) return;
  throw new ExtractionError('image_blurred', 'image has ink but no distinct glyphs');
}

export function assertTextHeight(textHeight: number): void {
  if (textHeight >= MIN_TEXT_HEIGHT) return;
  const message = `textHeight must be at least ${MIN_TEXT_HEIGHT} px, received ${textHeight.toFixed(1)}`;
  throw new ExtractionError('image_too_small', message);
}

export function assertConfidence(
  confidence: number,
  minConfidence: number,
  textHeight: number,
): void {
  if (confidence >= minConfidence) return;
  const message = `confidence must be at least ${minConfidence}, received ${confidence.toFixed(2)}`;
  throw new ExtractionError(
    textHeight < SMALL_TEXT_HEIGHT ? 'image_too_small' : 'image_blurred',
    message,
  );
}
