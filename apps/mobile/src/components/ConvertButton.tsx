import type { ReactNode } from 'react';
import { TextButton, XStack } from '../design-system';
import { useI18n } from '../i18n';
import { formatUnitName } from './measurementText';

interface ConvertButtonProps {
  /** The name of the lab value. */
  name: string;
  targetUnit: string;
  onPress: () => void;
}

export function ConvertButton({ name, targetUnit, onPress }: ConvertButtonProps): ReactNode {
  const { t } = useI18n();
  const unit = formatUnitName(targetUnit);
  return (
    <XStack>
      <TextButton
        label={t('result.convert.one', { unit })}
        accessibilityLabel={t('result.convert.oneLabel', { unit, name })}
        onPress={onPress}
        isSmall
      />
    </XStack>
  );
}
