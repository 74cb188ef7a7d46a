import type { EvaluatedDraw } from '@venula/domain';
import { useState, type ReactNode } from 'react';
import { useLabValueName } from '../../components/useLabValueName';
import { useEvaluatedRecord, useSnapshot, useToday } from '../../data';
import { IconButton, useToast } from '../../design-system';
import { useI18n } from '../../i18n';
import { useServices } from '../../ports/ServicesProvider';
import { createDrawDocument } from './pdf/createDrawDocument';

/** Makes the PDF for the doctor on the device and opens the share sheet. */
export function ShareButton({ evaluatedDraw }: { evaluatedDraw: EvaluatedDraw }): ReactNode {
  const localization = useI18n();
  const { t } = localization;
  const { sharing } = useServices();
  const snapshot = useSnapshot();
  const record = useEvaluatedRecord();
  const today = useToday();
  const getName = useLabValueName();
  const showToast = useToast();
  const [isSharing, setIsSharing] = useState(false);

  async function shareDocument(): Promise<void> {
    setIsSharing(true);
    try {
      await sharing.sharePdf({
        name: `${t('draws.pdf.fileName', { date: evaluatedDraw.draw.date })}.pdf`,
        html: createDrawDocument(evaluatedDraw, { snapshot, record, today, getName, localization }),
      });
    } catch {
      showToast(t('draws.shareFailed'), 'error');
    } finally {
      setIsSharing(false);
    }
  }

  return (
    <IconButton
      icon="share-outline"
      label={t('draws.share')}
      isDisabled={isSharing}
      onPress={() => void shareDocument()}
    />
  );
}
