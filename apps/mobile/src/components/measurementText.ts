import { formatResultValue, formatUnit, type Measurement } from '@venula/domain';
import type { Localization } from '../i18n';

/** Describes a measurement for screen readers: "11 ng/mL, Low, 18 November 2026". */
export function describeMeasurement(
  { result, definition, verdict, draw }: Measurement,
  { t, language, formatDate }: Localization,
): string {
  const quantity = `${formatResultValue(result, definition, language)} ${formatUnit(result.unit)}`;
  return [quantity.trim(), t(`common.verdict.${verdict}`), formatDate(draw.date, 'long')].join(
    ', ',
  );
}
