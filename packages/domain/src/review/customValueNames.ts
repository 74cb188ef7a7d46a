import { foldText } from '../foldText.ts';
import { MAX_NAME_LENGTH } from '../schemas/common.ts';
import { areUnitsEquivalent } from '../units/compareUnits.ts';

interface NamedUnit {
  name: string;
  unit: string;
}

/** Returns `rawName` as the name of a custom value: single-spaced and within the length limit. */
export function cleanName(rawName: string): string {
  const words = rawName.replaceAll('\0', '').match(/\S+/g) ?? [];
  return words.join(' ').slice(0, MAX_NAME_LENGTH).trimEnd();
}

/** Equal for names that differ only in spacing, letter case or diacritics. */
export function getNameKey(name: string): string {
  return foldText(cleanName(name));
}

export function hasSameNameAndUnit(first: NamedUnit, second: NamedUnit): boolean {
  return (
    getNameKey(first.name) === getNameKey(second.name) &&
    areUnitsEquivalent(first.unit, second.unit)
  );
}
