import type { LabValue } from '../schema.ts';
import { findLabValuesByStems, isInVocabulary } from './findByName.ts';
import { findLabValuesByParts, splitRemarks } from './findByParts.ts';
import { hasOnlyOwnIdentifiers } from './identifiers.ts';
import { isDistinguishingStem, listStems } from './nameWords.ts';

/** A shorter word after a name is a letter or a number that identifies another analyte. */
const MIN_METHOD_WORD_LENGTH = 3;

/** Returns the lab values of which some consecutive words of `name` are a complete name. */
function findContainedLabValues(name: string): LabValue[] {
  const stems = listStems(name);
  const matches = new Set<LabValue>();
  for (let start = 0; start < stems.length; start += 1) {
    for (let end = start + 1; end <= stems.length; end += 1) {
      for (const labValue of findLabValuesByStems(stems.slice(start, end))) matches.add(labValue);
    }
  }
  return [...matches];
}

function hasOnlyOwnQualifiers(text: string, labValue: LabValue): boolean {
  const qualifiers = listStems(text).filter(isDistinguishingStem);
  return (
    qualifiers.every((stem) => isInVocabulary(labValue, stem)) &&
    hasOnlyOwnIdentifiers(text, labValue)
  );
}

export function containsNameOf(name: string, labValue: LabValue): boolean {
  return findContainedLabValues(name).includes(labValue);
}

/** Returns the lab values that `name` mentions among unknown words. That alone justifies no match. */
export function findMentionedLabValues(name: string): LabValue[] {
  return findContainedLabValues(name).filter((labValue) => hasOnlyOwnQualifiers(name, labValue));
}

/** Returns the lab values that a remark in brackets names, if the rest implies no other analyte. */
export function findLabValuesByRemark(name: string): LabValue[] {
  const { head, remarks } = splitRemarks(name);
  const matches = new Set(remarks.flatMap(findLabValuesByParts));
  return [...matches].filter((labValue) => hasOnlyOwnQualifiers(head, labValue));
}

/** Whether the words outside brackets name no lab value, and half occur in the names of `labValue`. */
export function sharesWordsWith(name: string, labValue: LabValue): boolean {
  const { head } = splitRemarks(name);
  const stems = listStems(head);
  if (stems.length < 2 || findLabValuesByParts(head).length > 0) return false;
  return stems.filter((stem) => isInVocabulary(labValue, stem)).length >= stems.length / 2;
}

/** Returns the lab values that `name` denotes up to a comma or a dash, where a method may follow. */
export function findLabValuesByPrefix(name: string): LabValue[] {
  const [prefix = '', ...suffixes] = name.split(/, | - /);
  const changesAnalyte = listStems(suffixes.join(' ')).some(
    (stem) =>
      isDistinguishingStem(stem) ||
      stem.length < MIN_METHOD_WORD_LENGTH ||
      findLabValuesByStems([stem]).length > 0,
  );
  return suffixes.length === 0 || changesAnalyte ? [] : findLabValuesByParts(prefix);
}
