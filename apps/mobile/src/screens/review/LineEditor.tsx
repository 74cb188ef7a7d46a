import {
  formatTypedQuantity,
  unitSchema,
  type LineWarningCode,
  type ResultEdit,
  type ReviewLine,
} from '@venula/domain';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { findNumberWarning } from '../../components/numberWarning';
import {
  Button,
  FormNumberField,
  FormTextField,
  quantityTextSchema,
  useZodForm,
} from '../../design-system';
import { useI18n } from '../../i18n';
import { RawText } from './RawText';

const lineSchema = z.object({
  quantity: quantityTextSchema.transform((quantity, context) => {
    if (quantity !== null) return quantity;
    context.addIssue('invalid_number');
    return z.NEVER;
  }),
  unit: z.string().trim().pipe(unitSchema),
});

interface LineEditorProps {
  line: ReviewLine;
  /** `warningCodes` concern the typed number. */
  onApply: (edit: ResultEdit, warningCodes: LineWarningCode[]) => void;
}

export function LineEditor({ line, onApply }: LineEditorProps): ReactNode {
  const { t, language } = useI18n();
  const initialText = formatTypedQuantity(line.result, language);
  const { control, getValues, handleSubmit, setFocus } = useZodForm(lineSchema, {
    quantity: initialText,
    unit: line.result.unit,
  });

  const submitForm = handleSubmit(({ quantity, unit }) => {
    const text = getValues('quantity');
    const isChanged = text !== initialText || unit !== line.result.unit;
    const warning = isChanged ? findNumberWarning({ text, unit }, line.measuredId ?? '') : null;
    onApply({ ...quantity, unit }, warning === null ? [] : [warning.code]);
  });

  return (
    <>
      <RawText text={line.rawText} />
      <FormNumberField
        control={control}
        name="quantity"
        label={t('reviewLine.value')}
        hasComparatorKeys
        hasMinusKey
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('unit')}
      />
      <FormTextField
        control={control}
        name="unit"
        label={t('reviewLine.unit')}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
      <Button label={t('reviewLine.apply')} onPress={() => void submitForm()} />
    </>
  );
}
