import type { VerdictCounts } from '@venula/domain';
import type { Translate } from '../../i18n';
import { getTotalCount } from './ringSegments';

interface CountTexts {
  headline: string;
  /** Whatever is not in range, so that the headline never reads as an all-clear. */
  details: string[];
}

export function getCountTexts(counts: VerdictCounts, t: Translate): CountTexts {
  const totalCount = getTotalCount(counts);
  if (totalCount === 0) return { headline: t('dashboard.noValues'), details: [] };

  const outOfRangeCount = counts.low + counts.high;
  const details: string[] = [];
  if (outOfRangeCount > 0) details.push(t('dashboard.outOfRangeCount', { count: outOfRangeCount }));
  if (counts.notAssessed > 0) {
    details.push(t('common.notAssessedCount', { count: counts.notAssessed }));
  }
  return {
    headline: t('dashboard.inRangeCount', { inRangeCount: counts.inRange, totalCount }),
    details,
  };
}
