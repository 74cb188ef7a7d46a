import type { ReactNode } from 'react';
import { useRefresh } from '../../data';
import { EmptyState, GroupedRow, SearchField, StackScreen, View } from '../../design-system';
import { useI18n } from '../../i18n';
import { useMeasuredValueSearch } from './useMeasuredValueSearch';
import { ValueTrendRow } from './ValueTrendRow';

export function AllValuesScreen(): ReactNode {
  const { t } = useI18n();
  const refresh = useRefresh();
  const { query, setQuery, appliedQuery, measurements } = useMeasuredValueSearch();
  return (
    <StackScreen
      title={t('dashboard.allValues.title')}
      onRefresh={refresh}
      list={{
        data: measurements,
        keyExtractor: ({ definition }) => definition.id,
        renderItem: ({ item, index }) => (
          <GroupedRow isFirst={index === 0} isLast={index === measurements.length - 1}>
            <ValueTrendRow latest={item} />
          </GroupedRow>
        ),
        ListEmptyComponent: <NoValues query={appliedQuery} />,
      }}
    >
      <View pb="3">
        <SearchField
          label={t('dashboard.allValues.search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
    </StackScreen>
  );
}

function NoValues({ query }: { query: string }): ReactNode {
  const { t } = useI18n();
  if (query === '') {
    return (
      <EmptyState
        title={t('dashboard.allValues.emptyTitle')}
        message={t('dashboard.allValues.emptyMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon="search"
      title={t('dashboard.allValues.noMatchTitle')}
      message={t('dashboard.allValues.noMatchMessage', { query })}
    />
  );
}
