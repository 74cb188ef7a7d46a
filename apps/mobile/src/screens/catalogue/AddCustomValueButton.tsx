import type { ReactNode } from 'react';
import { IconButton } from '../../design-system';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function AddCustomValueButton(): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="add"
      variant="primary"
      label={t('catalogue.custom.add')}
      onPress={() => navigation.navigate('CustomValueEditor')}
    />
  );
}
