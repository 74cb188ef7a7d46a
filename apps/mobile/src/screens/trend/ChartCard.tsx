import type { Measurement } from '@venula/domain';
import { useState, type ReactNode } from 'react';
import { Card, Footnote } from '../../design-system';
import { useI18n } from '../../i18n';
import { useServices } from '../../ports/ServicesProvider';
import { getValueAxis, type ChartData } from './chart/chartGeometry';
import { TrendChart } from './chart/TrendChart';
import { SelectedMeasurement } from './SelectedMeasurement';

/** Holds the selection, so that a drag does not render the measurement list again. */
export function ChartCard({ data }: { data: ChartData }): ReactNode {
  const { t } = useI18n();
  const { device } = useServices();
  const [selectedResultId, setSelectedResultId] = useState<string | null>(null);
  const { measurements } = data;
  const selected =
    measurements.find(({ result }) => result.id === selectedResultId) ?? measurements.at(-1);
  if (selected === undefined) return null;

  function selectMeasurement(measurement: Measurement): void {
    if (measurement === selected) return;
    device.playHaptic('selection');
    setSelectedResultId(measurement.result.id);
  }

  return (
    <Card>
      <TrendChart data={data} selected={selected} onSelect={selectMeasurement} />
      <SelectedMeasurement measurement={selected} />
      {getValueAxis(data).isLogarithmic && (
        <Footnote icon="analytics-outline" text={t('trend.logarithmicScale')} />
      )}
      {measurements.some(({ result }) => result.comparator !== null) && (
        <Footnote icon="ellipse-outline" text={t('trend.hollowPoints')} />
      )}
    </Card>
  );
}
