import { computeSum } from '../../statistics.ts';
import type { Reading } from '../recognition/readSegment.ts';
import { findBest } from '../numerics.ts';
import type { InkEvidence } from './inkEvidence.ts';
import {
  countGlyphs,
  DATE_PATTERN,
  getDigits,
  getNumberKey,
  listSeparatorIndexes,
  NUMBER_PATTERN,
} from './numberText.ts';

export interface Vote extends Reading {
  /** A reading that the evidence does not rule out. Equal to `text` if there is none. */
  secondReading: string;
}

/** What speaks for a reading, where each supporting reading counts from 1 to 1.5. */
const SCORES = { numberForm: 0.6, dateForm: 1.5, glyphCount: 1.2 };

/** Replaces "O" and "l" where every glyph has the height of a digit. A unit or a flag has no such letter. */
function replaceLookalikes(text: string, { glyphCount }: InkEvidence): string {
  const isNumber = /^[\d.,oO]+$/.test(text) || (/^[\d.,oOlI]+$/.test(text) && /\d/.test(text));
  return isNumber && glyphCount === countGlyphs(text)
    ? text.replace(/o/gi, '0').replace(/[lI]/g, '1')
    : text;
}

/** Adds the separators that the ink shows between two digits of `text`. */
function insertSeparators(text: string, { glyphCount, separatorIndexes }: InkEvidence): string {
  if (glyphCount !== countGlyphs(text)) return text;
  const separator = text.includes(',') ? ',' : '.';
  return text.replace(/(?<=\d)(?=\d)/g, (_, index: number) =>
    separatorIndexes.includes(countGlyphs(text.slice(0, index))) ? separator : '',
  );
}

function fitsGlyphCount(text: string, { glyphCount }: InkEvidence): boolean {
  return glyphCount === null || glyphCount === countGlyphs(text);
}

/** Tesseract often drops a separator and seldom invents one, so a reading supports its fuller form. */
function isSupportedBy(text: string, other: string): boolean {
  const indexes = listSeparatorIndexes(text);
  return (
    getDigits(text) === getDigits(other) &&
    listSeparatorIndexes(other).every((index) => indexes.includes(index))
  );
}

function scoreReading(
  { text, confidence }: Reading,
  readings: Reading[],
  ink: InkEvidence,
): number {
  const supporters = readings.filter((other) => isSupportedBy(text, other.text));
  const formScore =
    (NUMBER_PATTERN.test(text) ? SCORES.numberForm : 0) +
    (DATE_PATTERN.test(text) ? SCORES.dateForm : 0);
  const inkScore = fitsGlyphCount(text, ink) ? SCORES.glyphCount : 0;
  return (
    computeSum(supporters.map((supporter) => 1 + supporter.confidence / 2)) +
    formScore +
    inkScore +
    confidence / 4
  );
}

/** Returns the first reading that contradicts `text` and could be right. */
function findRival(text: string, readings: Reading[], ink: InkEvidence): string | undefined {
  const key = getNumberKey(text);
  const agreeingCount = readings.filter((reading) => getNumberKey(reading.text) === key).length;
  const rivals = readings
    .map((reading) => reading.text)
    .filter((other) => getNumberKey(other) !== key);
  // A date checks its own form, so only another date or other digits contradict it.
  if (DATE_PATTERN.test(text)) {
    const isRival = (rival: string): boolean =>
      DATE_PATTERN.test(rival) || (agreeingCount < 2 && getDigits(rival) !== getDigits(text));
    return rivals.find(isRival);
  }
  if (agreeingCount < 2) return rivals[0];
  return rivals.find(
    (rival) =>
      NUMBER_PATTERN.test(rival) &&
      !(getDigits(rival) === getDigits(text) && isSupportedBy(text, rival)) &&
      (fitsGlyphCount(rival, ink) || !fitsGlyphCount(text, ink)),
  );
}

function contradictsInk(text: string, ink: InkEvidence): boolean {
  const hasUnreadSeparator = ink.separatorIndexes.length > listSeparatorIndexes(text).length;
  const hasUnreadGlyph = (ink.glyphCount ?? 0) > countGlyphs(text);
  const hasUnexplainedGap = ink.gapIndexes.some(
    (index) => !listSeparatorIndexes(text).includes(index),
  );
  return /^[\d.,]+$/.test(text) && (hasUnreadSeparator || hasUnreadGlyph || hasUnexplainedGap);
}

/** Chooses among readings of one number by agreement, form and ink. */
export function voteOnNumber(rawReadings: Reading[], ink: InkEvidence): Vote {
  const readings = rawReadings.map(({ text, confidence }) => ({
    text: insertSeparators(replaceLookalikes(text, ink), ink),
    confidence,
  }));
  const { text } = findBest(readings, (reading) => scoreReading(reading, readings, ink))!;
  const agreeingReadings = readings.filter(
    (reading) => getNumberKey(reading.text) === getNumberKey(text),
  );
  const confidence = Math.max(...agreeingReadings.map((reading) => reading.confidence));

  const isSeparatorRead = rawReadings.some(
    (reading) => listSeparatorIndexes(reading.text).length >= listSeparatorIndexes(text).length,
  );
  return {
    text,
    confidence: contradictsInk(text, ink) ? 0 : confidence,
    secondReading:
      findRival(text, readings, ink) ?? (isSeparatorRead ? text : rawReadings[0]!.text),
  };
}
