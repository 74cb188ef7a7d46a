import { getNameIndex, splitName } from '../nameIndex.ts';
import type { LabValue } from '../schema.ts';
import { isOptionalStem, isTimeStem, listStems } from './nameWords.ts';

/** "i.S.", "(P)", "S-Natrium" and "Sodium, S". The S of "Protein S" has none of these forms. */
const BLOOD_ABBREVIATION =
  /\bi\. ?(?:[sp]|pl|ser|[ve]?b)\b\.?|\((?:[spb]|se|pl|eb|cp|hp)\)|^f?[spb] ?[-.] ?(?=\p{L}{3})(?!l[iy][mn][fp]|zell|cell)|(?:, ?|\/)[sp]$/iu;

/** A code after the name, as in "Zink S". After these nouns a letter names another analyte. */
const SPECIMEN_CODE =
  /(?<!(?:[Pp]rote[ií]n|PROTE[IÍ]N|moglobin|MOGLOBIN|itamin|ITAMIN|Vit\.?|Apo|Hb)[aeA]?) (?:[SPE]|SE|EB|HB|HP|CP|EP|VB|NF)(?=,|$)/;

/** Without spaces, these titles would equal "Vitamin E", "Vitamin A" and "Protein S". */
const PLURAL_TITLE = /^(?:vitamin[ae]|proteins)\W*$/i;

interface NameTables {
  byKey: Map<string, LabValue[]>;
  byStems: Map<string, LabValue[]>;
  /** The stems of all names of each lab value. */
  vocabularies: Map<LabValue, Set<string>>;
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
  const tables: NameTables = { byKey: new Map(), byStems: new Map(), vocabularies: new Map() };
  for (const { key, text, labValue } of getNameIndex()) {
    const stems = listStems(text);
    const isRatio = labValue.id.endsWith('-ratio') || stems.includes('ratio');
    addLabValue(tables.byKey, key, labValue);
    tables.vocabularies.set(
      labValue,
      new Set([...(tables.vocabularies.get(labValue) ?? []), ...stems]),
    );
    // Of "Blut im Urin" only the specimen remains, which names no analyte.
    if (
      !stems.every(
        (stem) =>
          isOptionalStem(stem) || isTimeStem(stem) || /^(?:urin|orin|harn|stuhl)$/.test(stem),
      )
    ) {
      addLabValue(tables.byStems, createStemKey(stems, isRatio), labValue);
    }
  }
  return tables;
}

let tables: NameTables | undefined;

function getNameTables(): NameTables {
  tables ??= buildTables();
  return tables;
}

export function removeBloodAbbreviation(name: string): string {
  return name.replace(BLOOD_ABBREVIATION, ' ').replace(SPECIMEN_CODE, ' ');
}

export function findLabValuesByStems(stems: string[], hasSlash = false): LabValue[] {
  const { byKey, byStems } = getNameTables();
  const ratioMatches = hasSlash ? byStems.get(createStemKey(stems, true)) : undefined;
  const key = createStemKey(stems, stems.includes('ratio'));
  const matches =
    byStems.get(key) ?? (stems.length > 1 ? byKey.get(stems.join('')) : undefined) ?? [];
  return [...new Set([...(ratioMatches ?? []), ...matches])];
}

/** Returns the lab values with this name or alias, whatever its spelling, word order and method. */
export function findLabValuesByName(name: string): LabValue[] {
  if (PLURAL_TITLE.test(name.trim())) return [];
  const exactMatches = getNameTables().byKey.get(splitName(name).join(''));
  const hasSlash = /[/:]/.test(name);
  if (exactMatches !== undefined) {
    // "Colesterol HDL" and "Colesterol/HDL" have the same key.
    const nonRatios = exactMatches.filter(({ id }) => !id.endsWith('-ratio'));
    return hasSlash || nonRatios.length === 0 ? exactMatches : nonRatios;
  }
  const stems = listStems(removeBloodAbbreviation(name));
  const matches = findLabValuesByStems(stems, hasSlash);
  if (matches.length > 0) return matches;
  const requiredStems = stems.filter((stem) => !isOptionalStem(stem));
  return findLabValuesByStems(requiredStems, hasSlash);
}

export function isInVocabulary(labValue: LabValue, stem: string): boolean {
  return getNameTables().vocabularies.get(labValue)?.has(stem) === true;
}

export function listVocabulary(labValue: LabValue): string[] {
  return [...(getNameTables().vocabularies.get(labValue) ?? [])];
}
