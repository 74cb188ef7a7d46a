import { useState, type ReactNode } from 'react';
import { useAuthActions } from '../../data';
import { Footnote } from '../../design-system';
import { useI18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { AddressStep } from './AddressStep';
import { NewPasswordStep } from './NewPasswordStep';

/** Both steps read the same whether or not the address is registered. */
export function PasswordResetScreen({ route }: ScreenProps<'PasswordReset'>): ReactNode {
  const { t } = useI18n();
  const { requestPasswordReset } = useAuthActions();
  const [email, setEmail] = useState(route.params?.email ?? '');
  const [isCodeRequested, setIsCodeRequested] = useState(false);

  async function requestCode(enteredEmail: string): Promise<void> {
    await requestPasswordReset(enteredEmail);
    setEmail(enteredEmail);
    setIsCodeRequested(true);
  }

  if (isCodeRequested) {
    return <NewPasswordStep email={email} onChangeAddress={() => setIsCodeRequested(false)} />;
  }
  return (
    <AddressStep
      title={t('auth.reset.title')}
      subtitle={t('auth.reset.addressSubtitle')}
      initialEmail={email}
      onSubmit={requestCode}
    >
      <Footnote icon="shield-checkmark-outline" text={t('auth.reset.verifiedOnly')} />
    </AddressStep>
  );
}
