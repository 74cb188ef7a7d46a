import { MIN_PASSWORD_LENGTH, passwordResetSchema, type PasswordReset } from '@venula/domain';
import type { ReactNode } from 'react';
import { useDiscardPrompt } from '../../components/useDiscardPrompt';
import { useFormSubmit } from '../../components/useFormSubmit';
import { useAuthActions } from '../../data';
import { Card, Footnote, FormTextField, useToast, useZodForm } from '../../design-system';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { AuthFormScreen } from './AuthFormScreen';
import { CodeActions } from './CodeActions';
import { MAIL_CODE_INPUT_PROPS, NEW_PASSWORD_INPUT_PROPS } from './inputProps';

interface NewPasswordStepProps {
  email: string;
  onChangeAddress: () => void;
}

export function NewPasswordStep({ email, onChangeAddress }: NewPasswordStepProps): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { requestPasswordReset, confirmPasswordReset, signIn } = useAuthActions();
  const form = useZodForm(passwordResetSchema, { email, code: '', password: '' });
  const { skipPrompt } = useDiscardPrompt(form.formState.isDirty);

  async function resetPassword(reset: PasswordReset): Promise<void> {
    await confirmPasswordReset(reset);
    skipPrompt();
    showToast(t('auth.reset.done'), 'success');
    // The code is used up, so a failed sign-in continues on the sign-in screen.
    await signIn({ email, password: reset.password }).catch(() => navigation.goBack());
  }

  const submitForm = useFormSubmit(form, resetPassword, { invalid_code: 'code' });

  return (
    <AuthFormScreen
      title={t('auth.reset.title')}
      subtitle={t('auth.reset.codeSubtitle', { email })}
      submitLabel={t('auth.reset.submit')}
      control={form.control}
      onSubmit={submitForm}
    >
      <Card>
        <FormTextField
          {...MAIL_CODE_INPUT_PROPS}
          control={form.control}
          name="code"
          label={t('auth.code')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField
          {...NEW_PASSWORD_INPUT_PROPS}
          control={form.control}
          name="password"
          label={t('auth.reset.newPassword')}
          hint={t('auth.passwordHint', { count: MIN_PASSWORD_LENGTH })}
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
      </Card>
      <Footnote icon="information-circle-outline" text={t('auth.reset.signsOutDevices')} />
      <CodeActions
        onResend={() => requestPasswordReset(email)}
        resentMessage={t('auth.reset.codeRequested')}
        onChangeAddress={onChangeAddress}
      />
    </AuthFormScreen>
  );
}
