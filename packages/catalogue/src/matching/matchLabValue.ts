import { convertValue, isDefinitionUnit, isKnownUnit, parseUnit } from '@venula/domain';
import type { LabValue } from '../schema.ts';
import { findLabValuesByParts } from './findByParts.ts';
import {
  containsNameOf,
  findLabValuesByPrefix,
  findLabValuesByRemark,
  findMentionedLabValues,
  sharesWordsWith,
} from './findByFragment.ts';
import {
  findLabValuesByAbbreviation,
  findLabValuesByMisspelling,
  findLabValuesByVocabulary,
} from './findBySimilarName.ts';
import {
  hasOtherFinalLetter,
  hasOtherSeriesNumber,
  removeUnidentifiedCandidates,
} from './identifiers.ts';
import {
  getSpecimenGroup,
  isWholeBloodVariant,
  splitSpecimen,
  type SpecimenGroup,
} from './specimen.ts';
import { listUnitVariants } from './unitVariants.ts';

export interface MatchQuery {
  name: string;
  /** Empty if none is printed. */
  unit: string;
  /** From the section heading, if there is one. A specimen in the name takes precedence. */
  specimen?: SpecimenGroup | null;
}

export interface LabValueMatch {
  labValue: LabValue;
  isCertain: boolean;
}

const MAX_NAME_LENGTH = 160;
/** Reports that cut names off do so at this width or later. */
const MIN_TRUNCATED_NAME_LENGTH = 18;

/** Whether `labValue` is reported in `unit`. A D-dimer often lacks the "FEU" that would convert it. */
export function acceptsUnit(labValue: LabValue, unit: string): boolean {
  return [unit, `${unit} FEU`].some((spelling) => convertValue(1, spelling, labValue) !== null);
}

function getQuantityKind(unit: string): 'fraction' | 'excretion' | 'other' {
  const dimensions = parseUnit(unit).map((reading) => reading.dimension);
  if (dimensions.includes('fraction')) return 'fraction';
  return dimensions.some((dimension) => dimension.endsWith('/day')) ? 'excretion' : 'other';
}

/** A percentage, a daily excretion and a concentration of one substance are different quantities. */
function isOtherQuantity(labValue: LabValue, unit: string): boolean {
  if (unit === '' || !isKnownUnit(unit) || acceptsUnit(labValue, unit)) return false;
  return getQuantityKind(unit) !== getQuantityKind(labValue.unit);
}

/** Keeps the candidates that pass `test`, or all of them if none does. */
function narrowCandidates(
  candidates: LabValue[],
  test: (labValue: LabValue) => boolean,
): LabValue[] {
  const remaining = candidates.filter(test);
  return remaining.length > 0 ? remaining : candidates;
}

function selectCandidate(candidates: LabValue[], query: MatchQuery): LabValueMatch | null {
  const { name, unit, specimen } = query;
  const hasOwnUnit = unit === '' || candidates.some((labValue) => isDefinitionUnit(unit, labValue));
  const variants = hasOwnUnit
    ? []
    : candidates.flatMap(listUnitVariants).filter((variant) => acceptsUnit(variant, unit));
  let remaining = [...new Set([...candidates, ...variants])].filter(
    (labValue) => !isOtherQuantity(labValue, unit) && !isWholeBloodVariant(name, labValue),
  );
  if (specimen === 'urine' || specimen === 'other') {
    remaining = remaining.filter((labValue) => getSpecimenGroup(labValue) === specimen);
  }
  if (unit !== '')
    remaining = narrowCandidates(remaining, (labValue) => acceptsUnit(labValue, unit));
  remaining = narrowCandidates(remaining, (labValue) => getSpecimenGroup(labValue) === 'blood');
  remaining = narrowCandidates(remaining, (labValue) => isDefinitionUnit(unit, labValue));
  const [labValue] = remaining;
  if (labValue === undefined) return null;
  const fitsUnit = unit === '' || acceptsUnit(labValue, unit);
  return { labValue, isCertain: remaining.length === 1 && fitsUnit };
}

function isVisiblyShortened(name: string): boolean {
  return /\p{L}\./u.test(name) || name.length >= MIN_TRUNCATED_NAME_LENGTH;
}

/** The ways to approximate a name, in order, each with the evidence that makes it certain. */
const APPROXIMATIONS: {
  findLabValues: (name: string) => LabValue[];
  isConfirmed?: (name: string, labValue: LabValue) => boolean;
}[] = [
  { findLabValues: findLabValuesByAbbreviation, isConfirmed: isVisiblyShortened },
  { findLabValues: findLabValuesByVocabulary, isConfirmed: containsNameOf },
  { findLabValues: findLabValuesByRemark, isConfirmed: sharesWordsWith },
  { findLabValues: findLabValuesByMisspelling },
  { findLabValues: findLabValuesByPrefix },
];

/** An approximate name needs a fitting unit: Kalium and Kalzium differ by one edit. */
function matchApproximately(name: string, query: MatchQuery): LabValueMatch | null {
  for (const { findLabValues, isConfirmed } of APPROXIMATIONS) {
    const candidates = removeUnidentifiedCandidates(name, findLabValues(name)).filter(
      (labValue) => acceptsUnit(labValue, query.unit) && !hasOtherSeriesNumber(name, labValue),
    );
    const match = selectCandidate(candidates, query);
    if (match === null) continue;
    return { ...match, isCertain: match.isCertain && isConfirmed?.(name, match.labValue) === true };
  }
  return null;
}

/** Returns the lab values that `name` denotes in some unit and specimen, without approximation. */
export function findLabValuesByPrintedName(name: string): LabValue[] {
  if (name.length > MAX_NAME_LENGTH) return [];
  const matches = findLabValuesByParts(name);
  const { analyte } = splitSpecimen(name);
  const analyteMatches = analyte === name ? [] : findLabValuesByParts(analyte);
  return [...new Set([...matches, ...analyteMatches])].filter(
    (labValue) => !hasOtherFinalLetter(name, labValue),
  );
}

export function isLabValueName(name: string): boolean {
  return findLabValuesByPrintedName(name).length > 0;
}

/** Proposes the catalogue value for a printed name. Unit and specimen tell shared names apart. */
export function matchLabValue(query: MatchQuery): LabValueMatch | null {
  if (query.name.length > MAX_NAME_LENGTH) return null;
  const { analyte, specimen } = splitSpecimen(query.name);
  const specimenQuery = { ...query, specimen: specimen ?? query.specimen };
  const candidates = findLabValuesByPrintedName(query.name);
  if (candidates.length > 0) return selectCandidate(candidates, specimenQuery);
  return matchApproximately(analyte, specimenQuery);
}

/** Returns the lab value that a name mentions among unknown words. It needs further evidence. */
export function findMentionedLabValue(query: MatchQuery): LabValue | null {
  if (query.name.length > MAX_NAME_LENGTH) return null;
  const { analyte, specimen } = splitSpecimen(query.name);
  const candidates = findMentionedLabValues(analyte).filter((labValue) =>
    acceptsUnit(labValue, query.unit),
  );
  const match = selectCandidate(candidates, { ...query, specimen: specimen ?? query.specimen });
  return match?.isCertain ? match.labValue : null;
}
