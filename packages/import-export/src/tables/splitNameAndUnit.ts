import { looksLikeUnit } from '../records/valueCells.ts';

/** A unit in the last parentheses or brackets, which may nest once, or as the last word. */
const UNIT_SUFFIXES = [
  /\(((?:[^()]|\([^()]*\))+)\)$/,
  /\[((?:[^[\]]|\[[^[\]]*\])+)\]$/,
  /(?:,| in| en)? (%|\S*\/\S+)$/,
];
/** A quotient of any unit over a volume, an amount or a time. "GOT/ASAT" is none. */
const QUOTIENT_UNIT = /\/ ?(?:\d+ ?)?(?:[dmµμun]?l|m?g|m?mol|min|h|d)\b/i;
const MAX_LABEL_LENGTH = 200;

/** Splits "Vitamina D (25-OH) (ng/mL)". In "Vitamina D (25-OH)" the parentheses belong to the name. */
export function splitNameAndUnit(label: string): { name: string; unit: string } {
  if (label.length > MAX_LABEL_LENGTH) return { name: label, unit: '' };
  for (const pattern of UNIT_SUFFIXES) {
    const match = pattern.exec(label);
    const unit = match?.[1]?.trim() ?? '';
    // A single capital names the specimen, as in "Kalium (S)" or "Glucose (U)".
    const isUnit = !/^[A-Z]$/.test(unit) && (looksLikeUnit(unit) || QUOTIENT_UNIT.test(unit));
    if (match !== null && match.index > 0 && isUnit) {
      return { name: label.slice(0, match.index).trim(), unit };
    }
  }
  return { name: label, unit: '' };
}
