import { useState, type ReactNode } from 'react';
import { useAiConsent, useIsOnline } from '../data';
import { Banner, Button, ListGroup, ListRow, Sheet, Text } from '../design-system';
import { useI18n } from '../i18n';
import { NeedsConnection } from './NeedsConnection';
import { useErrorMessage } from './useErrorMessage';

const DISCLOSURES = [
  { key: 'sent', icon: 'cloud-upload-outline' },
  { key: 'processed', icon: 'shield-checkmark-outline' },
  { key: 'choice', icon: 'toggle-outline' },
] as const;

interface AiConsentDialogProps {
  isOpen: boolean;
  /** Shows what is sent and asks for consent. Otherwise the dialog only links to Settings. */
  isAsking: boolean;
  onClose: () => void;
  onGranted: () => void;
  /** Left out by Settings itself. */
  onOpenSettings?: () => void;
}

type ConsentButtonsProps = Pick<AiConsentDialogProps, 'onClose' | 'onGranted'>;

function ConsentButtons({ onClose, onGranted }: ConsentButtonsProps): ReactNode {
  const { t } = useI18n();
  const { grantConsent, withdrawConsent } = useAiConsent();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const [isGranting, setIsGranting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function showError(error: unknown): void {
    setIsGranting(false);
    setErrorMessage(getErrorMessage(error));
  }

  function submitConsent(): void {
    setIsGranting(true);
    setErrorMessage(null);
    grantConsent().then(onGranted, showError);
  }

  return (
    <>
      {!isOnline && <NeedsConnection />}
      {isOnline && errorMessage !== null && <Banner variant="error" message={errorMessage} />}
      <Button
        label={t('consent.turnOn')}
        isBusy={isGranting}
        isDisabled={!isOnline}
        onPress={submitConsent}
      />
      <Button
        label={t('consent.refuse')}
        variant="secondary"
        isDisabled={isGranting}
        onPress={() => void withdrawConsent().then(onClose, showError)}
      />
    </>
  );
}

export function AiConsentDialog({
  isOpen,
  isAsking,
  onClose,
  onGranted,
  onOpenSettings,
}: AiConsentDialogProps): ReactNode {
  const { t } = useI18n();
  const footer = (
    <>
      {isAsking && <ConsentButtons onClose={onClose} onGranted={onGranted} />}
      {onOpenSettings && (
        <Button
          label={t('consent.openSettings')}
          variant={isAsking ? 'plain' : 'primary'}
          isCompact={isAsking}
          onPress={onOpenSettings}
        />
      )}
    </>
  );
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('consent.title')} footer={footer}>
      <Text color="textSecondary">
        {t(isAsking ? 'consent.introduction' : 'consent.offMessage')}
      </Text>
      {isAsking && (
        <ListGroup isFlat>
          {DISCLOSURES.map(({ key, icon }) => (
            <ListRow
              key={key}
              icon={icon}
              title={t(`consent.${key}.title`)}
              subtitle={t(`consent.${key}.text`)}
            />
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
