import { useEffect, type ReactNode } from 'react';
import { useSyncStatus, type RejectedEdit } from '../../data';
import { StackScreen } from '../../design-system';
import { useI18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { RejectedEditCard } from './RejectedEditCard';

/** Closes once the last edit is dismissed. */
export function RejectedEditsScreen({ navigation }: ScreenProps<'RejectedEdits'>): ReactNode {
  const { t } = useI18n();
  const { rejectedEdits } = useSyncStatus();
  const isEmpty = rejectedEdits.length === 0;

  useEffect(() => {
    if (isEmpty) navigation.goBack();
  }, [isEmpty, navigation]);

  return (
    <StackScreen<RejectedEdit>
      title={t('sync.rejected.title')}
      isTitleLarge
      subtitle={t('sync.rejected.subtitle')}
      list={{
        data: rejectedEdits,
        keyExtractor: (edit) => edit.id,
        renderItem: ({ item }) => <RejectedEditCard edit={item} />,
      }}
    />
  );
}
