import { foldText } from '../foldText.ts';

/** English, German (with Austrian) and Spanish, folded. */
const MONTH_NAMES = [
  ['january', 'januar', 'janner', 'jaenner', 'enero'],
  ['february', 'februar', 'feber', 'febrero'],
  ['march', 'marz', 'maerz', 'mrz', 'marzo'],
  ['april', 'abril'],
  ['may', 'mai', 'mayo'],
  ['june', 'juni', 'junio'],
  ['july', 'juli', 'julio'],
  ['august', 'agosto'],
  ['september', 'septiembre', 'setiembre'],
  ['october', 'oktober', 'octubre'],
  ['november', 'noviembre'],
  ['december', 'dezember', 'diciembre'],
];
const MIN_ABBREVIATION_LENGTH = 3;

/** Returns the month (from 1) that `name` spells or abbreviates, or null. */
export function parseMonthName(name: string): number | null {
  const prefix = foldText(name);
  if (prefix.length < MIN_ABBREVIATION_LENGTH) return null;
  const index = MONTH_NAMES.findIndex((names) => names.some((full) => full.startsWith(prefix)));
  return index === -1 ? null : index + 1;
}
