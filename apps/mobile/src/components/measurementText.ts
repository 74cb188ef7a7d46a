import { formatResultValue, formatUnit, type Measurement } from '@venula/domain';
import type { Localization } from '../i18n';

/** Returns the label "11 ng/mL, Low, 18 Nov 2026". Voice control needs the visible text in this order. */
export function describeMeasurement(
  { result, definition, verdict, draw }: Measurement,
  { t, language, formatDate }: Localization,
): string {
  const quantity = `${formatResultValue(result, definition, language)} ${formatUnit(result.unit)}`;
  return [quantity.trim(), t(`common.verdict.${verdict}`), formatDate(draw.date, 'medium')].join(
    ', ',
  );
}
