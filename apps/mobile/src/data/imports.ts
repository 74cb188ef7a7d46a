import { useMemo } from 'react';
import type { PickedFile } from '../ports';
import { useAccountGetter } from './contexts';
import { saveDrawSet, type DrawSetInput } from './core/directRequests';
import {
  deleteImport,
  extractReport,
  type ExtractionOptions,
  type ExtractionResult,
} from './core/extractReport';

interface ImportActions {
  extractReport: (files: PickedFile[], options: ExtractionOptions) => Promise<ExtractionResult>;
  /** Ends a review, after it was confirmed or cancelled. Never rejects. */
  deleteImport: (importId: string) => Promise<void>;
  /** Resolves once the server has confirmed the set and reads show it. */
  saveDrawSet: (drawSet: DrawSetInput) => Promise<void>;
}

export function useImportActions(): ImportActions {
  const getAccount = useAccountGetter();
  return useMemo(
    () => ({
      extractReport: (files, options) => extractReport(getAccount(), files, options),
      deleteImport: (importId) => deleteImport(getAccount(), importId),
      saveDrawSet: (drawSet) => saveDrawSet(getAccount(), drawSet),
    }),
    [getAccount],
  );
}
