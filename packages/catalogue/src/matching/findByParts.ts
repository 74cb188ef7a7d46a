import type { LabValue } from '../schema.ts';
import {
  findLabValuesByName,
  findLabValuesByStems,
  isInVocabulary,
  removeBloodAbbreviation,
} from './findByName.ts';
import { hasOtherSeriesNumber } from './identifiers.ts';
import { isDistinguishingStem, isOptionalStem, isTimeStem, listStems } from './nameWords.ts';

const MAX_STEM_COUNT = 12;
const REMARK = /\(([^)]*)\)?|\[([^\]]*)\]?|(?:;| \/ )(.*)$/g;

function intersectLabValues(first: LabValue[], second: LabValue[]): LabValue[] {
  return first.filter((labValue) => second.includes(labValue));
}

/** Returns the lab values of which `stems` is a sequence of names, as in "GOT/AST". */
function findLabValuesByRepeatedNames(stems: string[]): LabValue[] {
  if (stems.length > MAX_STEM_COUNT) return [];
  const matches = [...findLabValuesByStems(stems)];
  for (let index = 1; index < stems.length; index += 1) {
    const headMatches = findLabValuesByStems(stems.slice(0, index));
    if (headMatches.length === 0) continue;
    matches.push(
      ...intersectLabValues(headMatches, findLabValuesByRepeatedNames(stems.slice(index))),
    );
  }
  return [...new Set(matches)];
}

function findLabValuesByPart(text: string): LabValue[] {
  const matches = findLabValuesByName(text);
  if (matches.length > 0) return matches;
  const stems = listStems(removeBloodAbbreviation(text));
  const repeatedMatches = findLabValuesByRepeatedNames(stems);
  if (repeatedMatches.length > 0) return repeatedMatches;
  return findLabValuesByRepeatedNames(stems.filter((stem) => !isOptionalStem(stem)));
}

/** Splits "GPT (ALAT)" into the head "GPT" and the remark "ALAT". */
export function splitRemarks(name: string): { head: string; remarks: string[] } {
  const remarks = [...name.matchAll(REMARK)].map((match) => match[1] ?? match[2] ?? match[3] ?? '');
  return { head: name.replace(REMARK, ' '), remarks };
}

function applyRemark(matches: LabValue[], head: string, remark: string): LabValue[] {
  const combinedMatches = findLabValuesByName(`${head} ${remark}`);
  if (combinedMatches.length > 0) return combinedMatches;
  const remarkMatches = findLabValuesByPart(remark);
  if (remarkMatches.length > 0) return intersectLabValues(matches, remarkMatches);
  const qualifiers = listStems(remark).filter(isDistinguishingStem);
  return matches.filter(
    (labValue) =>
      !hasOtherSeriesNumber(remark, labValue) &&
      qualifiers.every((stem) => !isTimeStem(stem) && isInVocabulary(labValue, stem)),
  );
}

/**
 * Returns the lab values that a printed name denotes beyond doubt. A remark in brackets may repeat
 * the name or state a method; one that names or implies another analyte prevents the match.
 */
export function findLabValuesByParts(name: string): LabValue[] {
  const matches = findLabValuesByPart(name);
  if (matches.length > 0) return matches;
  const { head, remarks } = splitRemarks(name);
  const headMatches = findLabValuesByPart(head);
  const remarkMatches = remarks.map((remark) => applyRemark(headMatches, head, remark));
  // A remark that changes the analyte, as in "Calcium (corrected) (Arsenazo)", overrules the others.
  const changedMatches = remarkMatches.filter(
    (other) => intersectLabValues(other, headMatches).length === 0,
  );
  const decisiveMatches = changedMatches.length > 0 ? changedMatches : remarkMatches;
  return decisiveMatches.reduce(intersectLabValues, decisiveMatches[0] ?? []);
}
