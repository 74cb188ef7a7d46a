import type { ReactNode } from 'react';
import { useProfile } from '../../data';
import { Banner } from '../../design-system';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function VerificationReminder(): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const { email, isEmailVerified } = useProfile();
  if (isEmailVerified) return null;

  return (
    <Banner
      icon="mail-unread"
      message={t('auth.verification.reminder', { email })}
      action={{
        label: t('auth.verification.enterCode'),
        onPress: () => navigation.navigate('EmailVerification'),
      }}
    />
  );
}
