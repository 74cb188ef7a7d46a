import type { ContextEntry } from '@venula/domain';
import type { ReactNode } from 'react';
import { CONTEXT_KIND_ICONS, formatContextEntry } from '../../components/contextEntry';
import { ListRow } from '../../design-system';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { describePeriod } from './describePeriod';
import type { EntryGroup } from './groupEntries';

export function EntryRow({
  entry,
  status,
}: {
  entry: ContextEntry;
  status: EntryGroup['status'];
}): ReactNode {
  const localization = useI18n();
  const { t, language } = localization;
  const navigation = useAppNavigation();
  const title = formatContextEntry(entry, language);
  const details = [
    t(`common.contextKind.${entry.kind}`),
    describePeriod(entry, status, localization),
  ];
  return (
    <ListRow
      icon={CONTEXT_KIND_ICONS[entry.kind]}
      title={title}
      subtitle={details.join(' · ')}
      accessibilityLabel={[title, ...details].join(', ')}
      onPress={() => navigation.navigate('ContextEditor', { entryId: entry.id })}
    />
  );
}
