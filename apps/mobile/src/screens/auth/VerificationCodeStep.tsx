import { emailVerificationSchema } from '@venula/domain';
import type { ReactNode } from 'react';
import { useFormSubmit } from '../../components/useFormSubmit';
import { useSuccessToast } from '../../components/useSuccessToast';
import { useAuthActions } from '../../data';
import { Card, Footnote, FormTextField, useZodForm } from '../../design-system';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { AuthFormScreen } from './AuthFormScreen';
import { CodeActions } from './CodeActions';
import { MAIL_CODE_INPUT_PROPS } from './inputProps';

interface VerificationCodeStepProps {
  email: string;
  onChangeAddress: () => void;
}

export function VerificationCodeStep({
  email,
  onChangeAddress,
}: VerificationCodeStepProps): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const showSuccess = useSuccessToast();
  const { requestEmailVerification, confirmEmailVerification } = useAuthActions();
  const form = useZodForm(emailVerificationSchema, { code: '' });

  async function confirmCode({ code }: { code: string }): Promise<void> {
    await confirmEmailVerification(code);
    showSuccess(t('auth.verification.done'));
    if (navigation.isFocused()) navigation.goBack();
  }

  const submitForm = useFormSubmit(form, confirmCode, { invalid_code: 'code' });

  return (
    <AuthFormScreen
      title={t('auth.verification.title')}
      subtitle={t('auth.verification.codeSubtitle', { email })}
      submitLabel={t('auth.verification.submit')}
      control={form.control}
      onSubmit={submitForm}
    >
      <Card>
        <FormTextField
          {...MAIL_CODE_INPUT_PROPS}
          control={form.control}
          name="code"
          label={t('auth.code')}
          onSubmitEditing={submitForm}
        />
      </Card>
      <Footnote icon="mail-outline" text={t('auth.verification.help')} />
      <CodeActions
        onResend={() => requestEmailVerification()}
        resentMessage={t('auth.codeSent')}
        onChangeAddress={onChangeAddress}
      />
    </AuthFormScreen>
  );
}
