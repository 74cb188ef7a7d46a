import type { LabValue } from '@venula/catalogue';
import { formatUnit, type Range, type RangeOverride } from '@venula/domain';
import { memo, type ReactNode } from 'react';
import { SubmitButton } from '../../components/SubmitButton';
import { useDiscardConfirmation } from '../../components/useDiscardPrompt';
import { useFormSubmit } from '../../components/useFormSubmit';
import { useSuccessToast } from '../../components/useSuccessToast';
import { useOverrideActions } from '../../data';
import { Sheet, Text, useZodForm } from '../../design-system';
import { useI18n } from '../../i18n';
import { BoundFields } from './BoundFields';
import { formatBoundTexts, overrideFormSchema } from './rangeForms';

interface OverrideSheetProps {
  isOpen: boolean;
  labValue: LabValue;
  /** The override at the time of opening. A later revision would hide a conflict. */
  original: RangeOverride | null;
  defaultRange: Range | null;
  onClose: () => void;
}

/** Fills the form once, so each opening needs a new `key`. */
export const OverrideSheet = memo(function OverrideSheet({
  isOpen,
  labValue,
  original,
  defaultRange,
  onClose,
}: OverrideSheetProps): ReactNode {
  const { t, language } = useI18n();
  const { saveOverride } = useOverrideActions();
  const confirmDiscard = useDiscardConfirmation();
  const showSuccess = useSuccessToast();
  const form = useZodForm(overrideFormSchema, formatBoundTexts(original ?? defaultRange, language));
  const { isDirty } = form.formState;
  const unitText = formatUnit(labValue.unit);

  const submitForm = useFormSubmit(form, async (range) => {
    await saveOverride({ ...range, labValueId: labValue.id }, original);
    // A tap beside the closing sheet must not ask to discard what is saved.
    form.reset(form.getValues());
    showSuccess(t('catalogue.override.saved'));
    onClose();
  });

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => void requestClose()}
      isDragDisabled={isDirty}
      title={t('catalogue.range.ownTitle')}
      footer={<SubmitButton label={t('common.save')} control={form.control} onPress={submitForm} />}
    >
      <Text color="textSecondary">
        {t('catalogue.override.explanation', { name: labValue.shortNames[language] })}
      </Text>
      {unitText !== '' && (
        <Text variant="bodyStrong">{t('catalogue.override.unit', { unit: unitText })}</Text>
      )}
      <BoundFields
        form={form}
        lowName="low"
        highName="high"
        hasMinusKey={labValue.plausibleRange.low < 0}
        onSubmit={submitForm}
      />
    </Sheet>
  );
});
