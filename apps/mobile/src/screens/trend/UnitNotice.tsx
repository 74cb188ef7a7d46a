import { convertMeasurements, formatUnit, type Measurement, type Series } from '@venula/domain';
import { useState, type ReactNode } from 'react';
import { useErrorToast } from '../../components/useErrorToast';
import { useSuccessToast } from '../../components/useSuccessToast';
import { useDrawActions } from '../../data';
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
  const { saveDraw } = useDrawActions();
  const showSuccess = useSuccessToast();
  const showError = useErrorToast();
  const [isConverting, setIsConverting] = useState(false);

  const otherUnitMeasurements = measurements.filter(({ verdict }) => verdict === 'unit_differs');
  const definition = otherUnitMeasurements[0]?.definition;
  if (definition === undefined) return null;
  const conversions = convertMeasurements(otherUnitMeasurements);

  async function saveConversions(): Promise<void> {
    setIsConverting(true);
    try {
      for (const { original, results } of conversions) {
        await saveDraw({ ...original, results }, original);
      }
      showSuccess(t('trend.converted'));
    } catch (error) {
      showError(error);
    } finally {
      setIsConverting(false);
    }
  }

  const notPlottedCount = measurements.length - series.measurements.length;
  const sentences: string[] = [];
  if (!series.isInDefinitionUnit) sentences.push(t('trend.otherUnit'));
  if (notPlottedCount > 0) sentences.push(t('trend.notPlotted', { count: notPlottedCount }));
  if (conversions.length === 0) sentences.push(t('trend.noConversion'));
  const action = {
    label: t('trend.convert', { unit: formatUnit(definition.unit) || definition.unit }),
    onPress: () => void saveConversions(),
  };
  return (
    <Banner
      icon="swap-horizontal"
      message={sentences.join(' ')}
      action={conversions.length > 0 && !isConverting ? action : undefined}
    />
  );
}
