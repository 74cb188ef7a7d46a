import { emailSchema } from '@venula/domain';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { SubmitButton } from '../../components/SubmitButton';
import { useFormSubmit } from '../../components/useFormSubmit';
import { Card, FormTextField, StackScreen, useZodForm } from '../../design-system';
import { useI18n } from '../../i18n';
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
    <StackScreen
      title={title}
      isTitleLarge
      hasGradient
      subtitle={subtitle}
      footer={
        <SubmitButton label={t('auth.sendCode')} control={form.control} onPress={submitForm} />
      }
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
    </StackScreen>
  );
}
