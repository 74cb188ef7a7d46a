import type { LabValue } from '../schema.ts';
import { isInVocabulary, listVocabulary, removeBloodAbbreviation } from './findByName.ts';
import { listStems } from './nameWords.ts';

/** A letter, a Roman numeral or a short number, which can follow letters: "B", "VII", "48", "CD4". */
const IDENTIFIER = /^(?:[a-z]|[ivx]{2,4}|[a-z]{0,4}\d{1,3}[a-z]?)$/;
/** Letters and numbers that select no other analyte. */
const NON_IDENTIFIERS = [
  // An initial: "Transaminasa G. Pirúvica".
  /(?<![\p{L}\d])\p{L}\./gu,
  // A footnote mark: "Ferritin 1)", "GPT (ALAT) ²".
  /(?<=^[^(]*|\)) \d\)$| [¹²³⁴-⁹]$/g,
  // The natural isomer: "L-Thyroxin".
  /^l-/gi,
  // A reagent or the generation of an assay.
  /\b(?:p-?5-?p|arsenazo iii|o-cpc|gen\.? ?\d)\b/gi,
  // The marker of all leukocytes.
  /\bcd45\b/gi,
];
const FINAL_LETTER = /(?<=\p{L}{5} )[A-Z]$/u;
/** A number after these selects a subtype. After others it is a charge or an assay: "Fe2+", "GGT2". */
const SUBTYPE_SERIES = ['igg', 'iga', 'hdl', 'ldl', 'vldl', 'ld', 'ldh', 'ck'];
/** A CD number selects a subset of any cell type, also of one whose names have no such number. */
const CELL_MARKER_SERIES = 'cd';

function listIdentifiers(name: string): string[] {
  const remainingText = NON_IDENTIFIERS.reduce(
    (text, pattern) => text.replace(pattern, ' '),
    removeBloodAbbreviation(name),
  );
  return listStems(remainingText).filter((stem) => IDENTIFIER.test(stem));
}

/** Returns the letters of a numbered stem: "cd" for "cd4". */
function getSeries(stem: string): string | undefined {
  return /^[a-z]+(?=\d{1,3}[a-z]?$)/.exec(stem)?.[0];
}

/** "IL6" is also an identifier of a lab value whose names spell it "IL-6". */
function isOwnIdentifier(stem: string, labValue: LabValue): boolean {
  const parts = stem.match(/[a-z]+|\d+/g) ?? [];
  return isInVocabulary(labValue, stem) || parts.every((part) => isInVocabulary(labValue, part));
}

function isIdentifyingSeries(series: string, labValue: LabValue): boolean {
  const hasSubtypes = SUBTYPE_SERIES.includes(series) && isInVocabulary(labValue, series);
  const isOwnSeries = listVocabulary(labValue).some((stem) => getSeries(stem) === series);
  return series === CELL_MARKER_SERIES || hasSubtypes || isOwnSeries;
}

/** Whether every identifier of `name` occurs in a name of `labValue`. */
export function hasOnlyOwnIdentifiers(name: string, labValue: LabValue): boolean {
  return listIdentifiers(name).every((stem) => isOwnIdentifier(stem, labValue));
}

/**
 * Whether `text` names another member of a series of `labValue`, and not its own: "IgG1" for IgG,
 * "D2" for vitamin D3. Other codes, such as the "e801" of an analyser, are ignored.
 */
export function hasOtherSeriesNumber(text: string, labValue: LabValue): boolean {
  const identifiers = listIdentifiers(text);
  const matchingSeries = identifiers
    .filter((stem) => isOwnIdentifier(stem, labValue))
    .map(getSeries);
  return identifiers
    .flatMap((stem) => getSeries(stem) ?? [])
    .some((series) => !matchingSeries.includes(series) && isIdentifyingSeries(series, labValue));
}

/** Lookup keys have no spaces, so "Cystatin A" has the key of the Spanish "Cistatina". */
export function hasOtherFinalLetter(name: string, labValue: LabValue): boolean {
  const letter = FINAL_LETTER.exec(name)?.[0];
  if (letter === undefined || !removeBloodAbbreviation(name).endsWith(letter)) return false;
  return !isInVocabulary(labValue, letter.toLowerCase());
}

/** Returns the identifiers that the display name of `labValue` has in every language. */
function listDefiningIdentifiers(labValue: LabValue): string[] {
  const [first = [], ...others] = Object.values(labValue.names).map(listIdentifiers);
  return first.filter((stem) => others.every((stems) => stems.includes(stem)));
}

/**
 * If several `candidates` have identifiers, removes those whose identifiers `name` lacks:
 * "T cells" approximates the names of both CD4 and CD8 cells, and denotes neither.
 */
export function removeUnidentifiedCandidates(name: string, candidates: LabValue[]): LabValue[] {
  const identifierKeys = candidates.map((labValue) => listDefiningIdentifiers(labValue).join(' '));
  if (new Set(identifierKeys.filter((key) => key !== '')).size < 2) return candidates;
  const identifiers = listIdentifiers(name);
  return candidates.filter((labValue) =>
    listDefiningIdentifiers(labValue).every((stem) => identifiers.includes(stem)),
  );
}
