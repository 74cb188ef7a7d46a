import { emailSchema } from '@venula/domain';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useFormSubmit } from '../../components/useFormSubmit';
import { Card, FormTextField, useZodForm } from '../../design-system';
import { useI18n } from '../../i18n';
import { AuthFormScreen } from './AuthFormScreen';
import { EMAIL_INPUT_PROPS } from './inputProps';

const formSchema = z.object({ email: emailSchema });

interface AddressStepProps {
  title: string;
  subtitle: string;
  initialEmail: string;
  onSubmit: (email: string) => Promise<void>;
  /** Shown beneath the field. */
  children: ReactNode;
}

/** Asks for the address that a code is mailed to. */
export function AddressStep({
  title,
  subtitle,
  initialEmail,
  onSubmit,
  children,
}: AddressStepProps): ReactNode {
  const { t } = useI18n();
  const form = useZodForm(formSchema, { email: initialEmail });
  const submitForm = useFormSubmit(form, ({ email }) => onSubmit(email), { email_taken: 'email' });

  return (
    <AuthFormScreen
      title={title}
      subtitle={subtitle}
      submitLabel={t('auth.sendCode')}
      control={form.control}
      onSubmit={submitForm}
    >
      <Card>
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          control={form.control}
          name="email"
          label={t('auth.email')}
          returnKeyType="send"
          onSubmitEditing={submitForm}
        />
      </Card>
      {children}
    </AuthFormScreen>
  );
}
