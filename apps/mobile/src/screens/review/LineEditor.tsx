import {
  formatTypedNumber,
  labNumberSchema,
  unitSchema,
  type ReviewedResult,
  type ReviewLine,
} from '@venula/domain';
import type { ReactNode } from 'react';
import { z } from 'zod';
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
    if (quantity !== null && labNumberSchema.safeParse(quantity.value).success) return quantity;
    context.addIssue('invalid_number');
    return z.NEVER;
  }),
  unit: z.string().trim().pipe(unitSchema),
});

interface LineEditorProps {
  line: ReviewLine;
  onApply: (edit: Pick<ReviewedResult, 'value' | 'comparator' | 'unit'>) => void;
}

export function LineEditor({ line, onApply }: LineEditorProps): ReactNode {
  const { t, language } = useI18n();
  const { value, comparator, unit } = line.result;
  const { control, handleSubmit, setFocus } = useZodForm(lineSchema, {
    quantity: (comparator ?? '') + formatTypedNumber(value, language),
    unit,
  });
  const submitForm = handleSubmit((fields) => onApply({ ...fields.quantity, unit: fields.unit }));

  return (
    <>
      <RawText text={line.rawText} />
      <FormNumberField
        control={control}
        name="quantity"
        label={t('review.line.value')}
        hasComparatorKeys
        hasMinusKey
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('unit')}
      />
      <FormTextField
        control={control}
        name="unit"
        label={t('review.line.unit')}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
      <Button label={t('review.line.apply')} onPress={() => void submitForm()} />
    </>
  );
}
