import type { Reading } from '../recognition/readSegment.ts';
import { findBest, getSum } from '../statistics.ts';
import type { InkEvidence } from './inkEvidence.ts';

export interface Vote extends Reading {
  /** A reading that the evidence does not rule out. Equal to `text` if there is none. */
  secondReading: string;
}

/** Digits with separators, a range or a date, with a sign, a comparator, a flag or a unit attached. */
const NUMBER_PATTERN =
  /^[([*+<>=-]*(?!0\d\d)\d+(?:[.,:/-]\d+)*(?:[-)\]*+%HL]|[a-z]*\/[a-z/\d]+|[fp][lLg])*[.,:;]?$/;

const DATE_PATTERN = /^\(?(?:[0-3]?\d([./-])[0-3]?\d\1(?:19|20)?\d\d|20\d\d-[01]\d-[0-3]\d)[),.]*$/;

function getDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** Equal for two readings that differ at most in comma against point, or in letters. */
export function getNumberKey(text: string): string {
  return (text.match(/[<>]|^-|(?<!\p{L}{2})\d+(?:[.,:/-]\d+)*/gu) ?? [])
    .join(' ')
    .replaceAll(',', '.');
}

function countGlyphs(text: string): number {
  return text.replace(/[.,:;=*-]/g, '').length;
}

function listSeparatorIndexes(text: string): number[] {
  return [...text.matchAll(/(?<=\d)[.,:](?=\d)/g)].map(({ index }) =>
    countGlyphs(text.slice(0, index)),
  );
}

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
  const formScore = (NUMBER_PATTERN.test(text) ? 0.6 : 0) + (DATE_PATTERN.test(text) ? 1.5 : 0);
  const inkScore = fitsGlyphCount(text, ink) ? 1.2 : 0;
  return (
    getSum(supporters.map((supporter) => 1 + supporter.confidence / 2)) +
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
  const hasUnreadSeparator = ink.separatorIndexes.length > listSeparatorIndexes(text).length;
  const hasUnreadGlyph = (ink.glyphCount ?? 0) > countGlyphs(text);
  const hasUnexplainedGap = ink.gapIndexes.some(
    (index) => !listSeparatorIndexes(text).includes(index),
  );
  const contradictsInk =
    /^[\d.,]+$/.test(text) && (hasUnreadSeparator || hasUnreadGlyph || hasUnexplainedGap);
  return {
    text,
    confidence: contradictsInk ? 0 : confidence,
    secondReading:
      findRival(text, readings, ink) ?? (isSeparatorRead ? text : rawReadings[0]!.text),
  };
}
