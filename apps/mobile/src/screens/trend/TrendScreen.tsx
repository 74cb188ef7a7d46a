import { TREND_PERIODS, type TrendPeriod } from '@venula/domain';
import { useState, type ReactNode } from 'react';
import { useLabValueName } from '../../components/useLabValueName';
import {
  Button,
  EmptyState,
  GroupedRow,
  SectionLabel,
  SegmentedControl,
  StackScreen,
  View,
} from '../../design-system';
import { useI18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { ChartCard } from './ChartCard';
import { LatestResult } from './LatestResult';
import { MeasurementRow } from './MeasurementRow';
import { StatisticTiles } from './StatisticTiles';
import { TrendActions } from './TrendActions';
import { UnitNotice } from './UnitNotice';
import { useTrend } from './useTrend';

/** Fills what the chart leaves of the tallest phone. */
const INITIAL_ROW_COUNT = 5;

export function TrendScreen({ route }: ScreenProps<'Trend'>): ReactNode {
  const { labValueId } = route.params;
  const { t, formatDate } = useI18n();
  const getLabValueName = useLabValueName();
  const [period, setPeriod] = useState<TrendPeriod>('all');
  const { latest, measurements, chart } = useTrend(labValueId, period);
  const name = getLabValueName(labValueId);

  if (latest === null) {
    // A deleted custom value has no name any more.
    return (
      <StackScreen title={name === labValueId ? t('trend.measurements') : name}>
        <EmptyState
          icon="analytics-outline"
          title={t('trend.empty.title')}
          message={t('trend.empty.message')}
        />
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title={name}
      actions={<TrendActions labValueId={labValueId} />}
      initialItemCount={INITIAL_ROW_COUNT}
      list={{
        data: measurements,
        keyExtractor: ({ result }) => result.id,
        renderItem: ({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === measurements.length - 1}>
            <MeasurementRow measurement={item} />
          </GroupedRow>
        ),
      }}
    >
      <LatestResult measurement={latest} />
      <SegmentedControl
        label={t('trend.period')}
        options={TREND_PERIODS.map((value) => ({ value, label: t(`trend.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      {chart === null ? (
        <EmptyState
          icon="calendar-outline"
          title={t('trend.emptyPeriod.title')}
          message={t('trend.emptyPeriod.message', { date: formatDate(latest.draw.date, 'long') })}
        >
          <Button
            label={t('trend.emptyPeriod.showAll')}
            variant="secondary"
            onPress={() => setPeriod('all')}
          />
        </EmptyState>
      ) : (
        <>
          <ChartCard data={chart.data} />
          <UnitNotice measurements={measurements} series={chart.series} />
          <StatisticTiles series={chart.series} />
          <View pb="3">
            <SectionLabel label={t('trend.measurements')} />
          </View>
        </>
      )}
    </StackScreen>
  );
}
