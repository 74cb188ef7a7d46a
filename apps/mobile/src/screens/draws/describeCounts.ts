import type { Verdict, VerdictCounts } from '@venula/domain';
import type { Translate } from '../../i18n';

interface CountDescription {
  /** Gives the colour and the icon. */
  verdict: Verdict;
  label: string;
}

/** Words the counts of a draw. "All in range" needs every result to have that verdict. */
export function describeCounts(counts: VerdictCounts, t: Translate): CountDescription[] {
  const { low, high, notAssessed, inRange } = counts;
  const descriptions: CountDescription[] = [];
  if (low > 0) descriptions.push({ verdict: 'low', label: t('draws.counts.low', { count: low }) });
  if (high > 0) {
    descriptions.push({ verdict: 'high', label: t('draws.counts.high', { count: high }) });
  }
  if (notAssessed > 0) {
    const label = t('common.notAssessedCount', { count: notAssessed });
    descriptions.push({ verdict: 'no_range', label });
  }
  if (descriptions.length === 0 && inRange > 0) {
    descriptions.push({ verdict: 'in_range', label: t('draws.counts.allInRange') });
  }
  return descriptions;
}
