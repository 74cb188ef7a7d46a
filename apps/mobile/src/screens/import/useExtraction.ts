import { createReview } from '@venula/domain';
import { useEffect, useRef, useState } from 'react';
import {
  useCustomValues,
  useImportActions,
  type ErrorCode,
  type ExtractionProgress,
} from '../../data';
import type { PickedFile } from '../../ports';
import { useServices } from '../../ports/ServicesProvider';
import type { ReviewSession } from '../review/ImportReview';

export interface Upload {
  source: 'photo' | 'pdf';
  files: PickedFile[];
}

type ImportSession =
  | { state: 'capturing' }
  | { state: 'extracting'; progress: ExtractionProgress }
  | { state: 'failed'; failureCode: ErrorCode; upload: Upload }
  | { state: 'review'; importId: string; review: ReviewSession };

interface Extraction {
  session: ImportSession;
  startExtraction: (upload: Upload) => Promise<void>;
  /** Also stops an extraction that is running. */
  returnToCapture: () => void;
}

/** Runs an import on the server, and deletes it there when the screen closes. */
export function useExtraction(): Extraction {
  const { device } = useServices();
  const { extractReport, deleteImport } = useImportActions();
  const customValues = useCustomValues();
  const [session, setSession] = useState<ImportSession>({ state: 'capturing' });
  const controllerRef = useRef<AbortController>(null);
  const reviewedImportId = session.state === 'review' ? session.importId : null;

  useEffect(() => () => controllerRef.current?.abort(), []);
  useEffect(() => {
    if (reviewedImportId !== null) return () => void deleteImport(reviewedImportId);
  }, [reviewedImportId, deleteImport]);

  async function startExtraction(upload: Upload): Promise<void> {
    const { source, files } = upload;
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    function showProgress(progress: ExtractionProgress): void {
      if (!signal.aborted) setSession({ state: 'extracting', progress });
    }

    showProgress({ phase: 'uploading', fraction: 0 });
    const result = await extractReport(files, { signal, onProgress: showProgress });
    if (result.state === 'cancelled') return;
    if (result.state === 'failed') {
      device.playHaptic('error');
      return setSession({ ...result, upload });
    }
    const { candidates, omittedLines, unreadPageNumbers } = result.report;
    const initialReview = createReview(candidates, customValues);
    const photos = source === 'photo' ? files : [];
    const review = { initialReview, source, photos, omittedLines, unreadPageNumbers };
    setSession({ state: 'review', importId: result.importId, review });
  }

  function returnToCapture(): void {
    controllerRef.current?.abort();
    setSession({ state: 'capturing' });
  }

  return { session, startExtraction, returnToCapture };
}
