import { findLabValue, isPlausibleValue } from '@venula/catalogue';
import { mapLines, type Review, type ReviewLine } from '@venula/domain';

function recheckLine(line: ReviewLine): ReviewLine {
  const labValue = findLabValue(line.measuredId ?? '');
  const { value, unit } = line.result;
  const otherCodes = line.warningCodes.filter((code) => code !== 'implausible_value');
  const isPlausible = labValue === null || isPlausibleValue(labValue, value, unit);
  return { ...line, warningCodes: isPlausible ? otherCodes : [...otherCodes, 'implausible_value'] };
}

/** Judges the lines with `keys` by the plausibility limits of the lab value that they now match. */
export function recheckPlausibility(review: Review, keys: Set<number>): Review {
  return mapLines(review, (line) => (keys.has(line.key) ? recheckLine(line) : line));
}
