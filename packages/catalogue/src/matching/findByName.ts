import { getNameIndex, splitName } from '../nameIndex.ts';
import type { LabValue } from '../schema.ts';
import { isOptionalStem, listStems } from './nameWords.ts';

/** "i.S.", "(P)", "S-Natrium" and "Sodium, S". The S of "Protein S" has none of these forms. */
const BLOOD_ABBREVIATION =
  /\bi\. ?(?:[sp]|pl|ser|[ve]?b)\b\.?|\((?:[spb]|se|pl|eb|cp|hp)\)|^f?[spb] ?[-.] ?(?=\p{L}{3})|(?:, ?|\/)[sp]$/iu;

interface NameTables {
  byKey: Map<string, LabValue[]>;
  byStems: Map<string, LabValue[]>;
}

/** Word order is free, except in a ratio: HDL/LDL is not LDL/HDL. */
function createStemKey(stems: string[], isRatio: boolean): string {
  const distinctStems = [...new Set(stems)];
  if (!isRatio) return distinctStems.sort().join(' ');
  return `ratio: ${distinctStems.filter((stem) => stem !== 'ratio').join(' ')}`;
}

function addLabValue(table: Map<string, LabValue[]>, key: string, labValue: LabValue): void {
  const labValues = table.get(key) ?? [];
  if (key !== '' && !labValues.includes(labValue)) table.set(key, [...labValues, labValue]);
}

function buildTables(): NameTables {
  const tables: NameTables = { byKey: new Map(), byStems: new Map() };
  for (const { key, words, labValue } of getNameIndex()) {
    const stems = listStems(words.join(' '));
    const isRatio = labValue.id.endsWith('-ratio') || stems.includes('ratio');
    addLabValue(tables.byKey, key, labValue);
    if (!stems.every(isOptionalStem)) {
      addLabValue(tables.byStems, createStemKey(stems, isRatio), labValue);
    }
  }
  return tables;
}

let tables: NameTables | undefined;

export function getNameTables(): NameTables {
  tables ??= buildTables();
  return tables;
}

export function removeBloodAbbreviation(name: string): string {
  return name.replace(BLOOD_ABBREVIATION, ' ');
}

export function findLabValuesByStems(stems: string[], hasSlash = false): LabValue[] {
  const { byKey, byStems } = getNameTables();
  const ratioMatches = hasSlash ? byStems.get(createStemKey(stems, true)) : undefined;
  const key = createStemKey(stems, stems.includes('ratio'));
  return ratioMatches ?? byStems.get(key) ?? byKey.get(stems.join('')) ?? [];
}

/** Returns the lab values with this name or alias, whatever its spelling, word order and method. */
export function findLabValuesByName(name: string): LabValue[] {
  const exactMatches = getNameTables().byKey.get(splitName(name).join(''));
  if (exactMatches !== undefined) return exactMatches;
  const stems = listStems(removeBloodAbbreviation(name));
  const hasSlash = /[/:]/.test(name);
  const matches = findLabValuesByStems(stems, hasSlash);
  if (matches.length > 0) return matches;
  const requiredStems = stems.filter((stem) => !isOptionalStem(stem));
  return findLabValuesByStems(requiredStems, hasSlash);
}
