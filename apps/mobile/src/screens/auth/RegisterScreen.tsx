import { MIN_PASSWORD_LENGTH, registrationSchema } from '@venula/domain';
import type { ReactNode } from 'react';
import { SubmitButton } from '../../components/SubmitButton';
import { useDiscardPrompt } from '../../components/useDiscardPrompt';
import { useFormSubmit } from '../../components/useFormSubmit';
import { useAuthActions } from '../../data';
import {
  Button,
  Card,
  Footnote,
  FormTextField,
  StackScreen,
  useZodForm,
} from '../../design-system';
import { useI18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { EMAIL_INPUT_PROPS, NEW_PASSWORD_INPUT_PROPS } from './inputProps';

const formSchema = registrationSchema.pick({ email: true, password: true });

export function RegisterScreen({ navigation }: ScreenProps<'Register'>): ReactNode {
  const { t } = useI18n();
  const { registerAccount } = useAuthActions();
  const form = useZodForm(formSchema, { email: '', password: '' });
  const submitForm = useFormSubmit(form, registerAccount, { email_taken: 'email' });
  useDiscardPrompt(form.formState.isDirty);

  return (
    <StackScreen
      title={t('auth.createAccount')}
      isTitleLarge
      hasGradient
      subtitle={t('auth.register.subtitle')}
      footer={
        <SubmitButton label={t('auth.createAccount')} control={form.control} onPress={submitForm} />
      }
    >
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
          {...NEW_PASSWORD_INPUT_PROPS}
          control={form.control}
          name="password"
          label={t('auth.password')}
          hint={t('auth.passwordHint', { count: MIN_PASSWORD_LENGTH })}
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
      </Card>
      <Footnote icon="shield-checkmark-outline" text={t('auth.register.promise')} />
      <Button
        label={t('auth.register.privacy')}
        variant="plain"
        onPress={() => navigation.navigate('Privacy')}
      />
    </StackScreen>
  );
}
