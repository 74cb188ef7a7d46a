import type { ReactNode } from 'react';
import { XStack } from 'tamagui';
import { useI18n } from '../../i18n';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { FieldBox, FieldFrame, type FieldProps } from './FieldFrame';
import { OptionPicker } from './OptionPicker';
import type { OptionPickerProps } from './optionPickerProps';

export interface SelectFieldProps<Value extends string>
  extends FieldProps, Omit<OptionPickerProps<Value>, 'children'> {
  /** Shows the label and the value in one line, without a box. */
  isInline?: boolean;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  isInline = false,
  ...fieldProps
}: SelectFieldProps<Value>): ReactNode {
  const { t } = useI18n();
  const { label, error } = fieldProps;
  const text = options.find((option) => option.value === value)?.label ?? t('common.field.choose');
  const icon = <Icon name="chevron-expand" size={18} color="accent" />;

  return (
    <FieldFrame isLabelHidden={isInline} {...fieldProps}>
      <OptionPicker label={label} options={options} value={value} onChange={onChange}>
        {isInline ? (
          <XStack minH={MIN_TOUCH_SIZE} gap="2" items="center">
            <Text variant="heading" style={{ flex: 1 }}>
              {label}
            </Text>
            <Text variant="bodyStrong" color="accent" style={{ flexShrink: 1 }}>
              {text}
            </Text>
            {icon}
          </XStack>
        ) : (
          <FieldBox isInvalid={error !== undefined}>
            <Text
              variant="paragraph"
              color={value === null ? 'textSecondary' : 'textPrimary'}
              style={{ flex: 1, paddingVertical: 8 }}
            >
              {text}
            </Text>
            {icon}
          </FieldBox>
        )}
      </OptionPicker>
    </FieldFrame>
  );
}
