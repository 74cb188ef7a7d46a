import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useDiscardPrompt } from '../../components/useDiscardPrompt';
import { useI18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { ImportReview } from '../review/ImportReview';
import { ExtractionFailureView } from './ExtractionFailureView';
import { ExtractionProgressView } from './ExtractionProgressView';
import { PdfCaptureView } from './PdfCaptureView';
import { PhotoCaptureView } from './PhotoCaptureView';
import { useExtraction } from './useExtraction';
import { useReportFiles } from './useReportFiles';

/** Holds one import from capture to review, so that closing it discards everything. */
export function ImportReportScreen({ route, navigation }: ScreenProps<'ImportReport'>): ReactNode {
  const { source } = route.params;
  const { t } = useI18n();
  const files = useReportFiles();
  const { session, startExtraction, returnToCapture } = useExtraction();
  const { skipPrompt } = useDiscardPrompt(files.photos.length > 0 && session.state !== 'review', {
    title: t('import.capture.discardTitle'),
    message: t('import.capture.discardMessage'),
  });

  function importPdf(): void {
    void files.pickPdf().then((pdf) => pdf && startExtraction({ source: 'pdf', files: [pdf] }));
  }

  function enterManually(): void {
    skipPrompt();
    navigation.replace('DrawEditor');
  }

  const openPdfPicker = useEffectEvent(importPdf);
  useEffect(() => {
    if (source === 'pdf') openPdfPicker();
  }, [source]);

  switch (session.state) {
    case 'review':
      return <ImportReview session={session.review} />;
    case 'extracting':
      return <ExtractionProgressView progress={session.progress} onCancel={returnToCapture} />;
    case 'failed':
      return (
        <ExtractionFailureView
          failureCode={session.failureCode}
          source={session.upload.source}
          onRetry={() => void startExtraction(session.upload)}
          onChangeFiles={session.upload.source === 'pdf' ? importPdf : returnToCapture}
          onEnterManually={enterManually}
        />
      );
    case 'capturing':
      return source === 'pdf' ? (
        <PdfCaptureView hasPickerFailed={files.pickerFailure === 'error'} onPickPdf={importPdf} />
      ) : (
        <PhotoCaptureView
          files={files}
          onPickPdf={importPdf}
          onRead={() => void startExtraction({ source: 'photo', files: files.photos })}
        />
      );
  }
}
