import { isOutOfRange, type EvaluatedDraw } from '@venula/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useEvaluatedDraw, useRefresh } from '../../data';
import {
  Banner,
  GroupedRow,
  IconButton,
  SCREEN_GAP,
  SectionLabel,
  SegmentedControl,
  StackScreen,
  View,
} from '../../design-system';
import { useI18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { DeletedDraw } from './DeletedDraw';
import { DrawContext } from './DrawContext';
import { groupByCategory } from './groupByCategory';
import { NoResults } from './NoResults';
import { createResultListItems, type ResultListItem } from './resultListItems';
import { ResultRow } from './ResultRow';
import { ShareButton } from './ShareButton';
import { SummariseFooter } from './SummariseFooter';
import { convertMeasurement, useResultActions } from './useResultActions';

type ResultFilter = 'all' | 'outOfRange';

function DrawDetail({ evaluatedDraw }: { evaluatedDraw: EvaluatedDraw }): ReactNode {
  const { draw, measurements } = evaluatedDraw;
  const localization = useI18n();
  const { t, formatDate } = localization;
  const navigation = useAppNavigation();
  const refresh = useRefresh();
  const actions = useResultActions(draw);
  const [filter, setFilter] = useState<ResultFilter>('all');

  const hasResults = measurements.length > 0;
  const outOfRangeMeasurements = measurements.filter(({ verdict }) => isOutOfRange(verdict));
  const shownMeasurements = filter === 'all' ? measurements : outOfRangeMeasurements;
  const convertedResults = measurements.map(convertMeasurement).filter((result) => result !== null);
  const subtitleParts = [
    draw.reason,
    draw.fasting !== 'unknown' && t(`draws.fasting.${draw.fasting}`),
  ];

  function openEditor(): void {
    navigation.navigate('DrawEditor', { drawId: draw.id });
  }

  function renderItem({ item }: { item: ResultListItem }): ReactElement {
    if (item.type === 'category') return <SectionLabel label={item.title} isListItem />;
    return (
      <GroupedRow isFirst={item.isFirst} isLast={item.isLast}>
        <ResultRow measurement={item.measurement} actions={actions} />
      </GroupedRow>
    );
  }

  return (
    <StackScreen
      title={formatDate(draw.date, 'long')}
      isTitleLarge
      subtitle={subtitleParts.filter(Boolean).join(' · ') || undefined}
      actions={
        <>
          {hasResults && <ShareButton evaluatedDraw={evaluatedDraw} />}
          <IconButton icon="create-outline" label={t('draws.edit')} onPress={openEditor} />
        </>
      }
      footer={hasResults ? <SummariseFooter drawId={draw.id} /> : undefined}
      onRefresh={refresh}
      list={{
        data: createResultListItems(groupByCategory(shownMeasurements, localization)),
        renderItem,
        keyExtractor: (item) => item.key,
        getItemType: (item) => item.type,
        ListEmptyComponent: (
          <View pt={SCREEN_GAP}>
            <NoResults evaluatedDraw={evaluatedDraw} onAddValues={openEditor} />
          </View>
        ),
        ListFooterComponent: <DrawContext date={draw.date} />,
      }}
    >
      {hasResults && (
        <SegmentedControl<ResultFilter>
          label={t('draws.filter.label')}
          options={[
            { value: 'all', label: t('draws.filter.all', { count: measurements.length }) },
            {
              value: 'outOfRange',
              label: t('draws.filter.outOfRange', { count: outOfRangeMeasurements.length }),
            },
          ]}
          value={filter}
          onChange={setFilter}
        />
      )}
      {convertedResults.length > 1 && (
        <Banner
          icon="swap-horizontal"
          message={t('draws.convert.offer', { count: convertedResults.length })}
          action={{
            label: t('draws.convert.all'),
            onPress: () => void actions.saveConversions(convertedResults),
          }}
        />
      )}
    </StackScreen>
  );
}

export function DrawDetailScreen({ route }: ScreenProps<'DrawDetail'>): ReactNode {
  const evaluatedDraw = useEvaluatedDraw(route.params.drawId);
  return evaluatedDraw === null ? <DeletedDraw /> : <DrawDetail evaluatedDraw={evaluatedDraw} />;
}
