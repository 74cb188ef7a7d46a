import type { EvaluatedDraw } from '@venula/domain';
import type { ReactNode } from 'react';
import { useAddResults } from '../../components/useAddResults';
import { useEvaluatedRecord, useRefresh } from '../../data';
import {
  Columns,
  IconButton,
  ListGroup,
  ListRow,
  Logo,
  SectionLabel,
  TabScreen,
} from '../../design-system';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { EarlierOutOfRange } from './EarlierOutOfRange';
import { EmptyDashboard } from './EmptyDashboard';
import { LatestDrawCard } from './LatestDrawCard';
import { LatestDrawHeading } from './LatestDrawHeading';
import { PinnedValues } from './PinnedValues';

export function DashboardScreen(): ReactNode {
  const { t } = useI18n();
  const [latestDraw] = useEvaluatedRecord().draws;
  const refresh = useRefresh();
  const { openAddSheet, openReportSheet, sheets } = useAddResults();
  return (
    <TabScreen
      title={t('common.tabs.Dashboard')}
      largeTitle={<Logo />}
      action={
        <IconButton
          icon="add"
          variant="primary"
          label={t('addResults.title')}
          onPress={openAddSheet}
        />
      }
      hasGradient
      isWide={latestDraw !== undefined}
      onRefresh={refresh}
    >
      {latestDraw === undefined ? (
        <EmptyDashboard onImportReport={openReportSheet} />
      ) : (
        <RecordOverview latestDraw={latestDraw} />
      )}
      {sheets}
    </TabScreen>
  );
}

function RecordOverview({ latestDraw }: { latestDraw: EvaluatedDraw }): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const { histories } = useEvaluatedRecord();
  return (
    <Columns
      start={
        <>
          <LatestDrawHeading draw={latestDraw.draw} />
          <LatestDrawCard evaluatedDraw={latestDraw} />
          <EarlierOutOfRange />
        </>
      }
      end={
        <>
          <PinnedValues />
          <SectionLabel label={t('dashboard.record')} />
          <ListGroup>
            <ListRow
              icon="search"
              title={t('dashboard.allValues.title')}
              subtitle={t('common.valueCount', { count: histories.size })}
              onPress={() => navigation.navigate('AllValues')}
            />
          </ListGroup>
        </>
      }
    />
  );
}
