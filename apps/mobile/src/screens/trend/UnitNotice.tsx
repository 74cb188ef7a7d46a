import { isConvertible, type Measurement, type Series } from '@venula/domain';
import type { ReactNode } from 'react';
import { formatUnitName } from '../../components/measurementText';
import { useUnitConversion } from '../../components/useUnitConversion';
import { Banner } from '../../design-system';
import { useI18n } from '../../i18n';

interface UnitNoticeProps {
  /** Every measurement of the period, plotted or not. */
  measurements: Measurement[];
  series: Series;
}

/** Explains what other units do to the chart, and offers the exact conversions. */
export function UnitNotice({ measurements, series }: UnitNoticeProps): ReactNode {
  const { t } = useI18n();
  const convertUnits = useUnitConversion();

  const otherUnitMeasurements = measurements.filter(({ verdict }) => verdict === 'unit_differs');
  const definition = otherUnitMeasurements[0]?.definition;
  if (definition === undefined) return null;
  const hasConversion = otherUnitMeasurements.some(isConvertible);

  const notPlottedCount = measurements.length - series.measurements.length;
  const sentences: string[] = [];
  if (!series.isInDefinitionUnit) sentences.push(t('trend.otherUnit'));
  if (notPlottedCount > 0) sentences.push(t('trend.notPlotted', { count: notPlottedCount }));
  if (!hasConversion) sentences.push(t('trend.noConversion'));
  const action = {
    label: t('result.convert.one', { unit: formatUnitName(definition.unit) }),
    onPress: () => convertUnits(otherUnitMeasurements),
  };
  return (
    <Banner
      icon="swap-horizontal"
      message={sentences.join(' ')}
      action={hasConversion ? action : undefined}
    />
  );
}
