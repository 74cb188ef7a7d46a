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

function selectInfluencesOfEntry(entry: SummaryContextEntry): Influence[] {
  const text = foldText(entry.text);
  if (NEGATION.test(text)) return [];
  const atcCodes = entry.drugCode === null ? findAtcCodesInText(text) : [entry.drugCode];
  const wordText = ` ${text.replace(/[^a-z]+/g, ' ')}`;
  return INFLUENCES.filter(({ kind }) => kind === entry.kind).filter(
    ({ atcPrefixes, keywords }) =>
      atcPrefixes.some((prefix) => atcCodes.some((code) => code.startsWith(prefix))) ||
      keywords.some((keyword) => wordText.includes(` ${keyword}`)),
  );
}

export function findInfluences(
  context: SummaryContextEntry[],
  values: SummaryValue[],
): ContextInfluence[] {
  const matches = context.map((entry) => ({ entry, influences: selectInfluencesOfEntry(entry) }));
  return INFLUENCES.map((influence) => ({
    entries: matches
      .filter(({ influences }) => influences.includes(influence))
      .map(({ entry }) => entry),
    values: values.filter((value) => influence.findings.includes(getFindingKey(value))),
    text: influence.text,
  })).filter((influence) => influence.entries.length > 0 && influence.values.length > 0);
}
