import { isConvertible, isOutOfRange, type EvaluatedDraw } from '@venula/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ConvertAllBanner } from '../../components/ConvertAllBanner';
import { DeletedDraw } from '../../components/DeletedDraw';
import { describeReasonAndFasting } from '../../components/drawText';
import { SummaryButton } from '../../components/SummaryButton';
import { useDateTitle } from '../../components/useDateTitle';
import { useEvaluatedDraw, useRefresh } from '../../data';
import {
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
import { DrawContext } from './DrawContext';
import { groupByCategory } from './groupByCategory';
import { NoResults } from './NoResults';
import { createResultListItems, type ResultListItem } from './resultListItems';
import { ResultRow } from './ResultRow';
import { ShareButton } from './ShareButton';
import { useResultActions } from './useResultActions';

type ResultFilter = 'all' | 'outOfRange';

function DrawDetail({ evaluatedDraw }: { evaluatedDraw: EvaluatedDraw }): ReactNode {
  const { draw, measurements } = evaluatedDraw;
  const localization = useI18n();
  const { t } = localization;
  const formatDateTitle = useDateTitle();
  const navigation = useAppNavigation();
  const refresh = useRefresh();
  const actions = useResultActions();
  const [filter, setFilter] = useState<ResultFilter>('all');

  const hasResults = measurements.length > 0;
  const outOfRangeMeasurements = measurements.filter(({ verdict }) => isOutOfRange(verdict));
  const shownMeasurements = filter === 'all' ? measurements : outOfRangeMeasurements;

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
      title={formatDateTitle(draw.date)}
      isTitleLarge
      subtitle={describeReasonAndFasting(draw, t) || undefined}
      actions={
        <>
          {hasResults && <ShareButton evaluatedDraw={evaluatedDraw} />}
          <IconButton icon="create-outline" label={t('draws.edit')} onPress={openEditor} />
        </>
      }
      footer={hasResults ? <SummaryButton drawId={draw.id} /> : undefined}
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
      <ConvertAllBanner
        convertibleCount={measurements.filter(isConvertible).length}
        onConvert={() => actions.convertUnits(measurements)}
      />
    </StackScreen>
  );
}

export function DrawDetailScreen({ route }: ScreenProps<'DrawDetail'>): ReactNode {
  const evaluatedDraw = useEvaluatedDraw(route.params.drawId);
  return evaluatedDraw === null ? <DeletedDraw /> : <DrawDetail evaluatedDraw={evaluatedDraw} />;
}
