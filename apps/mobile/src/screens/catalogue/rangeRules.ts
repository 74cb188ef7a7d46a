import { rangeSources } from '@venula/catalogue';
import { isAdultRule, type RangeRule, type Sex } from '@venula/domain';
import type { Translate } from '../../i18n';

function compareRules(first: RangeRule, second: RangeRule): number {
  return first.ageMinYears - second.ageMinYears || first.sex.localeCompare(second.sex);
}

/** Orders each group by age and then sex. A rule that reaches into adulthood counts as adult. */
export function splitRulesByAge(rules: RangeRule[]): {
  adultRules: RangeRule[];
  childRules: RangeRule[];
} {
  const sortedRules = [...rules].sort(compareRules);
  return {
    adultRules: sortedRules.filter(isAdultRule),
    childRules: sortedRules.filter((rule) => !isAdultRule(rule)),
  };
}

/** Returns why none of `rules` applies to a patient of `sex`. */
export function getMissingRangeReason(
  rules: RangeRule[],
  sex: Sex,
): 'notMeaningful' | 'sex' | 'age' {
  if (rules.length === 0) return 'notMeaningful';
  return rules.some((rule) => rule.sex === 'any' || rule.sex === sex) ? 'age' : 'sex';
}

/** The only `sourceId` without an entry in `rangeSources` is "general-knowledge". */
export function describeSource({ sourceId }: RangeRule, t: Translate): string {
  const source = rangeSources.find(({ id }) => id === sourceId);
  if (source === undefined) return t('catalogue.range.generalKnowledge');
  return t('catalogue.range.source', { source: source.name });
}
