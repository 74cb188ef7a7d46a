import type { ReactNode } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { FormNumberField, useLayout, View, XStack } from '../../design-system';
import { useI18n } from '../../i18n';

interface BoundFieldsProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  lowName: FieldPath<Values>;
  highName: FieldPath<Values>;
  hasMinusKey: boolean;
  onSubmit: () => void;
}

/** The lower and the upper bound of a range, side by side. */
export function BoundFields<Values extends FieldValues, Output>({
  form,
  lowName,
  highName,
  hasMinusKey,
  onSubmit,
}: BoundFieldsProps<Values, Output>): ReactNode {
  const { t } = useI18n();
  const { isTextLarge } = useLayout();
  const flex = isTextLarge ? undefined : 1;
  const sharedProps = {
    control: form.control,
    placeholder: t('catalogue.range.openBound'),
    hasMinusKey,
  };
  return (
    <XStack flexDirection={isTextLarge ? 'column' : 'row'} gap="3">
      <View flex={flex}>
        <FormNumberField
          {...sharedProps}
          name={lowName}
          label={t('catalogue.range.low')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus(highName)}
        />
      </View>
      <View flex={flex}>
        <FormNumberField
          {...sharedProps}
          name={highName}
          label={t('catalogue.range.high')}
          returnKeyType="done"
          onSubmitEditing={onSubmit}
        />
      </View>
    </XStack>
  );
}
