import type { ReactNode } from 'react';
import { View, XStack } from 'tamagui';
import { useI18n } from '../../i18n';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { DatePicker, type DatePickerProps } from './DatePicker';
import { FieldBox, FieldFrame, type FieldProps } from './FieldFrame';

export interface DateFieldProps extends FieldProps, Omit<DatePickerProps, 'children'> {
  placeholder?: string;
  /** Adds a button that empties the field. */
  onClear?: () => void;
}

export function DateField({
  isLabelHidden,
  hint,
  error,
  placeholder,
  onClear,
  ...pickerProps
}: DateFieldProps): ReactNode {
  const { t, formatDate } = useI18n();
  const { label, value } = pickerProps;
  const emptyText = placeholder ?? t('common.field.chooseDate');

  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <XStack items="center">
        <View flex={1}>
          <DatePicker {...pickerProps}>
            <FieldBox isInvalid={error !== undefined}>
              <Text
                variant="paragraph"
                color={value === null ? 'textSecondary' : 'textPrimary'}
                style={{ flex: 1, paddingVertical: 8 }}
              >
                {value === null ? emptyText : formatDate(value)}
              </Text>
              <Icon name="calendar-outline" color="accent" />
            </FieldBox>
          </DatePicker>
        </View>
        {onClear && value !== null && (
          <IconButton
            icon="close-circle"
            label={t('common.field.clear', { label })}
            variant="plain"
            onPress={onClear}
          />
        )}
      </XStack>
    </FieldFrame>
  );
}
