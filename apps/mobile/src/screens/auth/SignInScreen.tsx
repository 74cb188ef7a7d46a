import { credentialsSchema } from '@venula/domain';
import { useEffect, type ReactNode } from 'react';
import { useFormSubmit } from '../../components/useFormSubmit';
import { useAuthActions, useSession } from '../../data';
import { Button, useZodForm } from '../../design-system';
import { useI18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { AuthFormScreen } from './AuthFormScreen';
import { CredentialsCard } from './CredentialsCard';

export function SignInScreen({ route, navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useI18n();
  const session = useSession();
  const { signIn } = useAuthActions();
  const hasSession = session.status === 'signedIn';
  const form = useZodForm(credentialsSchema, {
    email: hasSession ? session.email : '',
    password: '',
  });
  const submitForm = useFormSubmit(form, signIn, { invalid_credentials: 'password' });

  // The root replaces a visitor's screens, but keeps them when an expired session is renewed.
  const isRenewed = hasSession && !session.isExpired;
  useEffect(() => {
    if (!isRenewed) return;
    // A password reset above this screen closes too. An unsaved import beneath it stays open.
    const { routes } = navigation.getState();
    navigation.pop(routes.length - routes.findIndex(({ key }) => key === route.key));
  }, [isRenewed, navigation, route.key]);

  return (
    <AuthFormScreen
      title={t('auth.signIn')}
      subtitle={t(hasSession ? 'auth.login.expiredSubtitle' : 'auth.login.subtitle')}
      submitLabel={t('auth.signIn')}
      control={form.control}
      onSubmit={submitForm}
    >
      <CredentialsCard
        form={form}
        passwordProps={{ autoComplete: 'current-password' }}
        onSubmit={submitForm}
      />
      <Button
        label={t('auth.login.forgotPassword')}
        variant="plain"
        onPress={() => navigation.navigate('PasswordReset', { email: form.getValues('email') })}
      />
    </AuthFormScreen>
  );
}
