import { formatRange, type EffectiveRange } from '@venula/domain';
import type { Localization } from '../../i18n';

/** Returns "Range 15–150", or for an override "Your own range 30–200". */
export function describeRange(
  range: EffectiveRange,
  { t, language }: Pick<Localization, 't' | 'language'>,
): string {
  const key = range.origin === 'override' ? 'trend.ownRange' : 'trend.range';
  return t(key, { range: formatRange(range, language) });
}
