import {
  filterMeasurementsBySpan,
  getBandSteps,
  getPeriodSpan,
  selectSeries,
  type Measurement,
  type Series,
  type TrendPeriod,
} from '@venula/domain';
import { useMemo } from 'react';
import { useEvaluatedRecord, useOverride, useProfile, useToday } from '../../data';
import type { ChartData } from './chart/chartGeometry';

interface Trend {
  /** The most recent measurement, whatever the period. */
  latest: Measurement | null;
  /** Those of the period in every unit, newest first. */
  measurements: Measurement[];
  /** Null if the period has no measurement. */
  chart: { series: Series; data: ChartData } | null;
}

export function useTrend(labValueId: string, period: TrendPeriod): Trend {
  const { histories } = useEvaluatedRecord();
  const override = useOverride(labValueId);
  const { sex, birthDate } = useProfile();
  const today = useToday();

  return useMemo(() => {
    const history = histories.get(labValueId) ?? [];
    const latest = history.at(-1) ?? null;
    const span = getPeriodSpan(period, history, today);
    const measurements = filterMeasurementsBySpan(history, span);
    const series = selectSeries(measurements);
    if (latest === null || series === null) return { latest, measurements: [], chart: null };

    const bandInputs = { definition: latest.definition, override, profile: { sex, birthDate } };
    const bandSteps = series.isInDefinitionUnit ? getBandSteps(span, bandInputs) : [];
    return {
      latest,
      measurements: [...measurements].reverse(),
      chart: { series, data: { measurements: series.measurements, bandSteps, span } },
    };
  }, [histories, labValueId, period, today, override, sex, birthDate]);
}
