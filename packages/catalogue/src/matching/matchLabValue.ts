import { convertValue, isDefinitionUnit } from '@venula/domain';
import type { LabValue } from '../schema.ts';
import { findLabValuesByName, findLabValuesBySimilarName } from './findByName.ts';

/** Serum, plasma and whole blood are one group, because reports rarely tell them apart. */
export type SpecimenGroup = 'blood' | 'urine' | 'other';

export interface MatchQuery {
  name: string;
  /** Empty if none is printed. */
  unit: string;
  /** From the section heading, if there is one. */
  specimen?: SpecimenGroup | null;
}

export interface LabValueMatch {
  labValue: LabValue;
  isCertain: boolean;
}

export function getSpecimenGroup({ specimen }: LabValue): SpecimenGroup {
  return specimen === 'urine' || specimen === 'other' ? specimen : 'blood';
}

/** Keeps the candidates that pass `test`, or all of them if none does. */
function narrowCandidates(
  candidates: LabValue[],
  test: (labValue: LabValue) => boolean,
): LabValue[] {
  const remaining = candidates.filter(test);
  return remaining.length > 0 ? remaining : candidates;
}

function acceptsUnit(labValue: LabValue, unit: string): boolean {
  return convertValue(1, unit, labValue) !== null;
}

function selectCandidate(candidates: LabValue[], query: MatchQuery): LabValueMatch | null {
  const { unit, specimen } = query;
  let remaining = candidates;
  if (specimen === 'urine' || specimen === 'other') {
    remaining = remaining.filter((labValue) => getSpecimenGroup(labValue) === specimen);
  }
  remaining = narrowCandidates(remaining, (labValue) => acceptsUnit(labValue, unit));
  remaining = narrowCandidates(remaining, (labValue) => getSpecimenGroup(labValue) === 'blood');
  remaining = narrowCandidates(remaining, (labValue) => isDefinitionUnit(unit, labValue));
  const [labValue] = remaining;
  if (labValue === undefined) return null;
  const fitsUnit = unit === '' || acceptsUnit(labValue, unit);
  return { labValue, isCertain: remaining.length === 1 && fitsUnit };
}

/** Matches "GPT (ALAT)" by its parts. It is certain only if every part names the same lab value. */
function matchByParts(query: MatchQuery): LabValueMatch | null {
  const parts = query.name.split(/[()[\]]/).filter((part) => part.trim() !== '');
  if (parts.length < 2) return null;
  const matches = parts.map((part) => selectCandidate(findLabValuesByName(part), query));
  const firstMatch = matches.find((match) => match !== null);
  if (firstMatch === undefined) return null;
  const isCertain = matches.every(
    (match) => match?.labValue === firstMatch.labValue && match.isCertain,
  );
  return { labValue: firstMatch.labValue, isCertain };
}

/** A similar name needs a fitting unit and is never certain: Kalium and Kalzium differ by one edit. */
function matchBySimilarName(query: MatchQuery): LabValueMatch | null {
  const candidates = findLabValuesBySimilarName(query.name).filter((labValue) =>
    acceptsUnit(labValue, query.unit),
  );
  const match = selectCandidate(candidates, query);
  return match && { labValue: match.labValue, isCertain: false };
}

/** Proposes the catalogue value for a printed name. Unit and specimen tell shared names apart. */
export function matchLabValue(query: MatchQuery): LabValueMatch | null {
  const candidates = findLabValuesByName(query.name);
  if (candidates.length > 0) return selectCandidate(candidates, query);
  return matchByParts(query) ?? matchBySimilarName(query);
}
