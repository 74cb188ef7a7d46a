import type { ReactNode } from 'react';
import { ListGroup, ListRow } from '../../design-system';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function InformationGroup(): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  return (
    <ListGroup>
      <ListRow
        icon="shield-checkmark-outline"
        title={t('settings.privacy')}
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        icon="information-circle-outline"
        title={t('settings.about')}
        onPress={() => navigation.navigate('About')}
      />
    </ListGroup>
  );
}
