import { useMemo, type ReactElement, type ReactNode } from 'react';
import { FirstDrawButtons } from '../../components/FirstDrawButtons';
import { useAddResults } from '../../components/useAddResults';
import { useEvaluatedRecord, useRefresh } from '../../data';
import { EmptyState, GroupedRow, IconButton, SectionLabel, TabScreen } from '../../design-system';
import { useI18n } from '../../i18n';
import { createDrawListItems, type DrawListItem } from './drawListItems';
import { DrawRow } from './DrawRow';

function renderItem({ item }: { item: DrawListItem }): ReactElement {
  if (item.type === 'year') return <SectionLabel label={String(item.year)} isListItem />;
  return (
    <GroupedRow isFirst={item.isFirst} isLast={item.isLast}>
      <DrawRow evaluatedDraw={item.evaluatedDraw} />
    </GroupedRow>
  );
}

export function DrawsScreen(): ReactNode {
  const { t } = useI18n();
  const { draws } = useEvaluatedRecord();
  const refresh = useRefresh();
  const { openAddSheet, openReportSheet, sheets } = useAddResults();
  const items = useMemo(() => createDrawListItems(draws), [draws]);

  return (
    <>
      <TabScreen
        title={t('common.tabs.Draws')}
        action={
          <IconButton
            variant="primary"
            icon="add"
            label={t('addResults.title')}
            onPress={openAddSheet}
          />
        }
        onRefresh={refresh}
        list={{
          data: items,
          renderItem,
          keyExtractor: (item) => item.key,
          getItemType: (item) => item.type,
        }}
      >
        {draws.length === 0 && (
          <EmptyState
            icon="water-outline"
            title={t('draws.empty.title')}
            message={t('draws.empty.message')}
          >
            <FirstDrawButtons onImportReport={openReportSheet} />
          </EmptyState>
        )}
      </TabScreen>
      {sheets}
    </>
  );
}
