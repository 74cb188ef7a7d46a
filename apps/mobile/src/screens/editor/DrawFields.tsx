import { fastingSchema, MAX_REASON_LENGTH } from '@venula/domain';
import type { ReactNode } from 'react';
import { useProfile, useToday } from '../../data';
import { Card, FormDateField, FormSelectField, FormTextField } from '../../design-system';
import { useI18n } from '../../i18n';
import type { DrawFormControl } from './drawForm';

interface DrawFieldsProps {
  control: DrawFormControl;
  onReasonFocus: () => void;
}

export function DrawFields({ control, onReasonFocus }: DrawFieldsProps): ReactNode {
  const { t } = useI18n();
  const today = useToday();
  const { birthDate } = useProfile();
  const fastingOptions = fastingSchema.options.map((value) => ({
    value,
    label: t(`editor.fasting.${value}`),
  }));

  return (
    <Card pb="2">
      <FormDateField
        control={control}
        name="date"
        label={t('editor.date')}
        minDate={birthDate ?? undefined}
        maxDate={today}
      />
      <FormTextField
        control={control}
        name="reason"
        label={t('editor.reason')}
        placeholder={t('editor.reasonPlaceholder')}
        maxLength={MAX_REASON_LENGTH}
        returnKeyType="done"
        onFocus={onReasonFocus}
      />
      <FormSelectField
        control={control}
        name="fasting"
        label={t('editor.fasting.label')}
        options={fastingOptions}
        isInline
      />
    </Card>
  );
}
