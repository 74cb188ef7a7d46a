import { formatUnit } from '@venula/domain';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { getCategoryIcon } from '../../components/categoryIcons';
import type { LabValueOption } from '../../components/labValueOptions';
import { ListRow } from '../../design-system';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';

interface LabValueRowProps {
  option: LabValueOption;
  /** Shows the category's icon, for a list that mixes categories. */
  hasIcon?: boolean;
}

export function LabValueRow({ option, hasIcon = false }: LabValueRowProps): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const isCustom = option.categoryId === null;
  const details = [
    hasIcon && isCustom && t('common.customValue'),
    t(`common.specimen.${option.specimen}`),
    formatUnit(option.unit),
  ].filter(Boolean);

  function openValue(): void {
    Keyboard.dismiss();
    if (isCustom) navigation.navigate('CustomValueEditor', { customValueId: option.id });
    else navigation.navigate('LabValue', { labValueId: option.id });
  }

  return (
    <ListRow
      icon={hasIcon ? getCategoryIcon(option.categoryId) : undefined}
      title={option.name}
      subtitle={details.join(' · ')}
      accessibilityLabel={[option.name, ...details].join(', ')}
      onPress={openValue}
    />
  );
}
