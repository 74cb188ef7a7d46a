import { foldText, type SummaryContextEntry, type SummaryValue } from '@venula/domain';
import { findAtcCodesInText } from '../../drugs/searchDrugs.ts';
import { getFindingKey } from './findingKey.ts';
import { INFLUENCES, type Influence } from './ruleData.ts';

/** Context entries and the results that they are known to affect. */
export interface ContextInfluence {
  entries: SummaryContextEntry[];
  values: SummaryValue[];
  text: Influence['text'];
}

/** "No diabetes" and "Metformin abgesetzt" say the opposite of their keyword. */
const NEGATION =
  /\b(no|not|never|stopped|paused|kein\w*|nicht|nie|abgesetzt|pausiert|sin|nunca|suspendid[oa])\b/;

function isEntryMatch(entry: SummaryContextEntry, influence: Influence): boolean {
  const text = foldText(entry.text);
  if (entry.kind !== influence.kind || NEGATION.test(text)) return false;
  if (entry.kind !== 'medication') {
    return influence.keywords.some((keyword) => new RegExp(`\\b${keyword}`).test(text));
  }
  const atcCodes = entry.drugCode === null ? findAtcCodesInText(text) : [entry.drugCode];
  return atcCodes.some((code) => influence.atcPrefixes.some((prefix) => code.startsWith(prefix)));
}

export function findInfluences(
  context: SummaryContextEntry[],
  values: SummaryValue[],
): ContextInfluence[] {
  return INFLUENCES.flatMap((influence) => {
    const affectedValues = values.filter((value) =>
      influence.findings.includes(getFindingKey(value)),
    );
    if (affectedValues.length === 0) return [];
    const entries = context.filter((entry) => isEntryMatch(entry, influence));
    return entries.length === 0 ? [] : [{ entries, values: affectedValues, text: influence.text }];
  });
}
