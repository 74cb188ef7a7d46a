import type { Credentials } from '@venula/domain';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Card, FormTextField, type TextFieldProps } from '../../design-system';
import { useI18n } from '../../i18n';
import { EMAIL_INPUT_PROPS } from './inputProps';

interface CredentialsCardProps {
  form: UseFormReturn<Credentials>;
  passwordProps: Pick<TextFieldProps, 'autoComplete' | 'passwordRules' | 'hint'>;
  onSubmit: () => void;
}

/** The address and password fields. The return key moves to the password, and then submits. */
export function CredentialsCard({
  form,
  passwordProps,
  onSubmit,
}: CredentialsCardProps): ReactNode {
  const { t } = useI18n();
  return (
    <Card>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('auth.email')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...passwordProps}
        control={form.control}
        name="password"
        label={t('auth.password')}
        isPassword
        returnKeyType="go"
        onSubmitEditing={onSubmit}
      />
    </Card>
  );
}
