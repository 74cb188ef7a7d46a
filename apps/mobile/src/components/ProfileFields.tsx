import { addYears, sexSchema } from '@venula/domain';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useToday } from '../data';
import { FormDateField, FormSelectField } from '../design-system';
import { useI18n } from '../i18n';
import type { ProfileValues } from './useProfileForm';

/** The empty picker opens this far back, which shortens the scrolling for most adults. */
const INITIAL_AGE_YEARS = 40;

export function ProfileFields({ control }: { control: Control<ProfileValues> }): ReactNode {
  const { t } = useI18n();
  const today = useToday();
  return (
    <>
      <FormDateField
        control={control}
        name="birthDate"
        label={t('auth.profile.birthDate')}
        variant="wheels"
        initialDate={addYears(today, -INITIAL_AGE_YEARS)}
        maxDate={today}
      />
      <FormSelectField
        control={control}
        name="sex"
        label={t('auth.profile.sex')}
        options={sexSchema.options.map((sex) => ({ value: sex, label: t(`common.sex.${sex}`) }))}
      />
    </>
  );
}
