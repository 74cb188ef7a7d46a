import type { ReactNode } from 'react';
import { NeedsConnection } from '../../components/NeedsConnection';
import { useIsOnline } from '../../data';
import { Banner, Button, EmptyState, StackScreen } from '../../design-system';
import { useI18n } from '../../i18n';
import { useServices } from '../../ports/ServicesProvider';
import { CaptureIntroduction } from './CaptureIntroduction';
import { PageList } from './PageList';
import type { ReportFiles } from './useReportFiles';

interface PhotoCaptureViewProps {
  files: ReportFiles;
  onPickPdf: () => void;
  onRead: () => void;
}

function CameraDenied({ onPickPdf }: { onPickPdf: () => void }): ReactNode {
  const { t } = useI18n();
  const { device } = useServices();
  return (
    <EmptyState
      icon="camera-outline"
      tone="warning"
      title={t('import.capture.deniedTitle')}
      message={t('import.capture.deniedMessage')}
    >
      <Button
        label={t('import.capture.openSettings')}
        icon="settings-outline"
        onPress={() => void device.openSystemSettings()}
      />
      <Button
        label={t('import.capture.pickPdf')}
        icon="document-text-outline"
        variant="secondary"
        onPress={onPickPdf}
      />
    </EmptyState>
  );
}

export function PhotoCaptureView({ files, onPickPdf, onRead }: PhotoCaptureViewProps): ReactNode {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const { photos, pickerFailure, isPicking } = files;
  const hasPhotos = photos.length > 0;
  const isCameraDenied = pickerFailure === 'permissionDenied';

  const footer = hasPhotos ? (
    <>
      {!isOnline && <NeedsConnection />}
      <Button
        label={t('import.capture.read', { count: photos.length })}
        isBusy={isPicking}
        isDisabled={!isOnline}
        onPress={onRead}
      />
    </>
  ) : (
    <>
      <Button
        label={t('import.capture.takePhoto')}
        icon="camera-outline"
        variant={isCameraDenied ? 'secondary' : 'primary'}
        isBusy={isPicking}
        onPress={files.takePhoto}
      />
      <Button
        label={t('import.capture.pickPhotos')}
        icon="images-outline"
        variant="secondary"
        onPress={files.pickPhotos}
      />
    </>
  );

  return (
    <StackScreen title={t('import.title')} footer={footer}>
      {pickerFailure === 'error' && (
        <Banner variant="error" message={t('import.capture.pickerError')} />
      )}
      {isCameraDenied && <CameraDenied onPickPdf={onPickPdf} />}
      {hasPhotos && <PageList files={files} />}
      {!hasPhotos && !isCameraDenied && (
        <CaptureIntroduction
          icon="camera"
          title={t('import.capture.photoTitle')}
          message={t('import.capture.photoMessage')}
        />
      )}
    </StackScreen>
  );
}
