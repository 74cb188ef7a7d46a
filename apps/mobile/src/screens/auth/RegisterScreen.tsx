import { MIN_PASSWORD_LENGTH, registrationSchema } from '@venula/domain';
import type { ReactNode } from 'react';
import { useDiscardPrompt } from '../../components/useDiscardPrompt';
import { useFormSubmit } from '../../components/useFormSubmit';
import { useAuthActions } from '../../data';
import { Button, Footnote, useZodForm } from '../../design-system';
import { useI18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { AuthFormScreen } from './AuthFormScreen';
import { CredentialsCard } from './CredentialsCard';
import { NEW_PASSWORD_INPUT_PROPS } from './inputProps';

const formSchema = registrationSchema.pick({ email: true, password: true });

export function RegisterScreen({ navigation }: ScreenProps<'Register'>): ReactNode {
  const { t } = useI18n();
  const { registerAccount } = useAuthActions();
  const form = useZodForm(formSchema, { email: '', password: '' });
  const submitForm = useFormSubmit(form, registerAccount, { email_taken: 'email' });
  useDiscardPrompt(form.formState.isDirty);

  return (
    <AuthFormScreen
      title={t('auth.createAccount')}
      subtitle={t('auth.register.subtitle')}
      submitLabel={t('auth.createAccount')}
      control={form.control}
      onSubmit={submitForm}
    >
      <CredentialsCard
        form={form}
        passwordProps={{
          ...NEW_PASSWORD_INPUT_PROPS,
          hint: t('auth.passwordHint', { count: MIN_PASSWORD_LENGTH }),
        }}
        onSubmit={submitForm}
      />
      <Footnote icon="shield-checkmark-outline" text={t('auth.register.promise')} />
      <Button
        label={t('auth.register.privacy')}
        variant="plain"
        onPress={() => navigation.navigate('Privacy')}
      />
    </AuthFormScreen>
  );
}
