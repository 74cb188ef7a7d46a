import type { ReactNode } from 'react';
import { useI18n } from '../../i18n';
import type { DatePickerProps as PortProps } from '../../ports';
import { useServices } from '../../ports/ServicesProvider';
import { useActiveColorScheme, useColors } from '../theme/useColors';

export interface DatePickerProps extends Omit<PortProps, 'language' | 'labels' | 'appearance'> {
  /** The accessible name. */
  label: string;
}

/** Opens the platform's date picker, in the app's language and theme, when `children` is pressed. */
export function DatePicker({ label, ...props }: DatePickerProps): ReactNode {
  const { DatePicker: PlatformDatePicker } = useServices();
  const { t, language, formatDate } = useI18n();
  const colorScheme = useActiveColorScheme();
  const colors = useColors();
  return (
    <PlatformDatePicker
      {...props}
      language={language}
      labels={{
        field: label,
        value: props.value === null ? t('common.field.chooseDate') : formatDate(props.value),
        confirm: t('common.done'),
        cancel: t('common.cancel'),
      }}
      appearance={{
        colorScheme,
        backgroundColor: colors.surface,
        textColor: colors.textPrimary,
        accentColor: colors.accent,
      }}
    />
  );
}
