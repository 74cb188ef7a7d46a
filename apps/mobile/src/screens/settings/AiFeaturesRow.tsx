import { useState, type ReactNode } from 'react';
import { AiConsentDialog } from '../../components/AiConsentDialog';
import { useErrorToast } from '../../components/useErrorToast';
import { useAiConsent } from '../../data';
import { ListRow, Switch } from '../../design-system';
import { useI18n } from '../../i18n';

/** Turning the switch on asks for consent. Turning it off applies at once, offline as well. */
export function AiFeaturesRow(): ReactNode {
  const { t } = useI18n();
  const { state, withdrawConsent } = useAiConsent();
  const showError = useErrorToast();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function changeConsent(isOn: boolean): void {
    if (isOn) setIsDialogOpen(true);
    else withdrawConsent().catch(showError);
  }

  function closeDialog(): void {
    setIsDialogOpen(false);
  }

  return (
    <>
      <ListRow
        icon="sparkles-outline"
        title={t('settings.aiFeatures')}
        subtitle={t('settings.aiFeaturesHint')}
        trailing={
          <Switch label={t('settings.aiFeatures')} isOn={state === 'on'} onChange={changeConsent} />
        }
      />
      <AiConsentDialog
        isOpen={isDialogOpen}
        isAsking
        onClose={closeDialog}
        onGranted={closeDialog}
      />
    </>
  );
}
