import { MAX_NAME_LENGTH, MAX_UNIT_LENGTH, specimenSchema } from '@venula/domain';
import type { ReactNode } from 'react';
import { Card, FormSelectField, FormTextField, SectionLabel, Text } from '../../design-system';
import { useI18n } from '../../i18n';
import { BoundFields } from './BoundFields';
import type { CustomValueForm } from './rangeForms';

interface CustomValueFieldsProps {
  form: CustomValueForm;
  isUnitFixed: boolean;
  onSubmit: () => void;
}

export function CustomValueFields({
  form,
  isUnitFixed,
  onSubmit,
}: CustomValueFieldsProps): ReactNode {
  const { t } = useI18n();
  const { control, setFocus } = form;
  const specimenOptions = specimenSchema.options.map((value) => ({
    value,
    label: t(`common.specimen.${value}`),
  }));
  return (
    <>
      <Card gap="4">
        <FormTextField
          control={control}
          name="name"
          label={t('catalogue.custom.name')}
          maxLength={MAX_NAME_LENGTH}
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus(isUnitFixed ? 'low' : 'unit')}
        />
        <FormTextField
          control={control}
          name="unit"
          label={t('catalogue.custom.unit')}
          hint={t(isUnitFixed ? 'errors.unit_in_use' : 'catalogue.custom.unitHint')}
          icon={isUnitFixed ? 'lock-closed-outline' : undefined}
          readOnly={isUnitFixed}
          maxLength={MAX_UNIT_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('low')}
        />
        <FormSelectField
          control={control}
          name="specimen"
          label={t('catalogue.custom.specimen')}
          options={specimenOptions}
        />
      </Card>
      <SectionLabel label={t('catalogue.custom.range')} />
      <Card>
        <BoundFields form={form} lowName="low" highName="high" hasMinusKey onSubmit={onSubmit} />
        <Text variant="small" color="textSecondary">
          {t('catalogue.custom.rangeHint')}
        </Text>
      </Card>
    </>
  );
}
