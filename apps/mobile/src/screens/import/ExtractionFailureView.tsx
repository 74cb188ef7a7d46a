import type { ReactNode } from 'react';
import type { ErrorCode } from '../../data';
import { Button, EmptyState, StackScreen } from '../../design-system';
import { useI18n } from '../../i18n';
import { describeFailure, isTransientFailure } from './describeFailure';
import type { Upload } from './useExtraction';

interface ExtractionFailureViewProps {
  failureCode: ErrorCode;
  source: Upload['source'];
  onRetry: () => void;
  onChangeFiles: () => void;
  onEnterManually: () => void;
}

export function ExtractionFailureView({
  failureCode,
  source,
  onRetry,
  onChangeFiles,
  onEnterManually,
}: ExtractionFailureViewProps): ReactNode {
  const { t } = useI18n();
  const canRetry = isTransientFailure(failureCode);
  return (
    <StackScreen title={t('import.title')}>
      <EmptyState
        icon={failureCode === 'needs_connection' ? 'cloud-offline-outline' : 'alert-circle-outline'}
        tone="warning"
        title={t('import.failed.title')}
        message={describeFailure(failureCode, t)}
      >
        {canRetry && <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />}
        <Button
          label={t(source === 'photo' ? 'import.failed.retake' : 'import.failed.otherPdf')}
          icon={source === 'photo' ? 'camera-outline' : 'document-text-outline'}
          variant={canRetry ? 'secondary' : 'primary'}
          onPress={onChangeFiles}
        />
        <Button
          label={t('import.failed.manual')}
          icon="create-outline"
          variant="secondary"
          onPress={onEnterManually}
        />
      </EmptyState>
    </StackScreen>
  );
}
