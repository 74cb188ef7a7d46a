import { useState, type ReactNode } from 'react';
import { useAuthActions, useProfile } from '../../data';
import { Button } from '../../design-system';
import { useI18n } from '../../i18n';
import { AddressStep } from './AddressStep';
import { VerificationCodeStep } from './VerificationCodeStep';

export function EmailVerificationScreen(): ReactNode {
  const { t } = useI18n();
  const { email } = useProfile();
  const { requestEmailVerification } = useAuthActions();
  const [isCorrecting, setIsCorrecting] = useState(false);

  async function correctAddress(correctedEmail: string): Promise<void> {
    await requestEmailVerification(correctedEmail);
    setIsCorrecting(false);
  }

  if (!isCorrecting) {
    return <VerificationCodeStep email={email} onChangeAddress={() => setIsCorrecting(true)} />;
  }
  return (
    <AddressStep
      title={t('auth.changeAddress')}
      subtitle={t('auth.verification.addressSubtitle')}
      initialEmail={email}
      onSubmit={correctAddress}
    >
      <Button
        label={t('auth.verification.keepAddress')}
        variant="plain"
        onPress={() => setIsCorrecting(false)}
      />
    </AddressStep>
  );
}
