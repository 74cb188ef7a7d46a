import { IMPORT_LIMITS } from '@venula/domain';
import type { ReactNode } from 'react';
import { NeedsConnection } from '../../components/NeedsConnection';
import { useIsOnline } from '../../data';
import { Banner, Button, StackScreen } from '../../design-system';
import { useI18n } from '../../i18n';
import { CaptureIntroduction } from './CaptureIntroduction';

interface PdfCaptureViewProps {
  hasPickerFailed: boolean;
  onPickPdf: () => void;
}

export function PdfCaptureView({ hasPickerFailed, onPickPdf }: PdfCaptureViewProps): ReactNode {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const footer = (
    <>
      {!isOnline && <NeedsConnection />}
      <Button
        label={t('import.capture.pickPdf')}
        icon="document-text-outline"
        isDisabled={!isOnline}
        onPress={onPickPdf}
      />
    </>
  );
  return (
    <StackScreen title={t('import.title')} footer={footer}>
      {hasPickerFailed && <Banner variant="error" message={t('import.capture.pickerError')} />}
      <CaptureIntroduction
        icon="document-text"
        title={t('import.capture.pdfTitle')}
        message={t('import.capture.pdfMessage', { limit: IMPORT_LIMITS.maxPdfPageCount })}
      />
    </StackScreen>
  );
}
