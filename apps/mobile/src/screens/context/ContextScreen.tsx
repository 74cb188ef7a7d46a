import type { ContextEntry, ContextKind } from '@venula/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { CONTEXT_KIND_ICONS } from '../../components/contextEntry';
import { useContextEntries, useRefresh, useToday } from '../../data';
import {
  Button,
  EmptyState,
  GroupedRow,
  IconButton,
  SectionLabel,
  TabScreen,
  View,
} from '../../design-system';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { EntryRow } from './EntryRow';
import { groupEntries, type EntryGroup } from './groupEntries';
import { KindFilter } from './KindFilter';

interface ListItem {
  entry: ContextEntry;
  group: EntryGroup;
}

function EntryListItem({ entry, group }: ListItem): ReactElement {
  const { t } = useI18n();
  const isFirst = entry === group.entries[0];
  return (
    <>
      {isFirst && <SectionLabel label={t(`context.status.${group.status}`)} isListItem />}
      <GroupedRow isFirst={isFirst} isLast={entry === group.entries.at(-1)}>
        <EntryRow entry={entry} status={group.status} />
      </GroupedRow>
    </>
  );
}

function NoEntries({ kind, onAdd }: { kind: ContextKind | null; onAdd: () => void }): ReactNode {
  const { t } = useI18n();
  const textGroup = kind === null ? 'empty' : 'noneOfKind';
  return (
    <View pt="5">
      <EmptyState
        icon={kind === null ? 'leaf-outline' : CONTEXT_KIND_ICONS[kind]}
        title={t(`context.${textGroup}.title`)}
        message={t(`context.${textGroup}.message`)}
      >
        <Button label={t(`context.${textGroup}.add`)} icon="add" onPress={onAdd} />
      </EmptyState>
    </View>
  );
}

export function ContextScreen(): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const refresh = useRefresh();
  const today = useToday();
  const entries = useContextEntries();
  const [selectedKind, setSelectedKind] = useState<ContextKind | null>(null);
  const visibleEntries = entries.filter(
    ({ kind }) => selectedKind === null || kind === selectedKind,
  );
  const items = groupEntries(visibleEntries, today).flatMap((group) =>
    group.entries.map((entry) => ({ entry, group })),
  );

  function openNewEntry(): void {
    navigation.navigate('ContextEditor', { initialKind: selectedKind ?? undefined });
  }

  return (
    <TabScreen
      title={t('common.tabs.Context')}
      subtitle={t('context.subtitle')}
      action={
        <IconButton icon="add" variant="primary" label={t('context.add')} onPress={openNewEntry} />
      }
      onRefresh={refresh}
      list={{
        data: items,
        keyExtractor: ({ entry }) => entry.id,
        renderItem: ({ item }) => <EntryListItem {...item} />,
        ListEmptyComponent: <NoEntries kind={selectedKind} onAdd={openNewEntry} />,
      }}
    >
      {(entries.length > 0 || selectedKind !== null) && (
        <KindFilter selectedKind={selectedKind} onChange={setSelectedKind} />
      )}
    </TabScreen>
  );
}
