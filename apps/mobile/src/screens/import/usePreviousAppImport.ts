import { createBackupReview, createReview, type AccountSnapshot } from '@venula/domain';
import {
  createImportReview,
  IMPORT_FILE_LIMITS,
  ImportFileError,
  parseImportFile,
  type Ambiguity,
  type ImportFileErrorCode,
  type ImportOptions,
  type ParsedImport,
} from '@venula/import-export';
import { useState } from 'react';
import { v4 as createId } from 'uuid';
import { useSnapshot, useToday } from '../../data';
import type { FileSystem } from '../../ports';
import { useServices } from '../../ports/ServicesProvider';
import type { ReviewSession } from '../review/ImportReview';

interface LoadedFile {
  name: string;
  bytes: Uint8Array;
}

export type FileErrorCode = ImportFileErrorCode | 'unreadable';

type PreviousAppSession =
  | { state: 'idle' | 'reading' }
  | { state: 'failed'; errorCode: FileErrorCode }
  | { state: 'question'; ambiguity: Ambiguity; submitAnswer: (answer: ImportOptions) => void }
  | { state: 'review'; review: ReviewSession };

/** Resolves to null if the user cancels. The temporary copy of the file is deleted at once. */
async function loadFile(fileSystem: FileSystem): Promise<LoadedFile | null> {
  const file = await fileSystem.pickDocument('any');
  if (file === null) return null;
  try {
    if (file.sizeBytes > IMPORT_FILE_LIMITS.maxFileBytes) {
      throw new ImportFileError('file_too_large', `sizeBytes exceeds the limit: ${file.sizeBytes}`);
    }
    return { name: file.name, bytes: await fileSystem.readBytes(file) };
  } finally {
    await fileSystem.deleteFiles([file]);
  }
}

function createReviewSession(parsed: ParsedImport, account: AccountSnapshot): ReviewSession {
  const { candidates, backup, omittedLines, unreadPageNumbers } = createImportReview(parsed);
  const initialReview =
    backup === null
      ? createReview(candidates, account.customValues)
      : createBackupReview({ backup, candidates }, account, createId);
  return { initialReview, source: 'migration', photos: [], omittedLines, unreadPageNumbers };
}

/** Lets React paint the busy state, because parsing blocks the JavaScript thread. */
function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

export function usePreviousAppImport(): { session: PreviousAppSession; pickFile: () => void } {
  const { fileSystem } = useServices();
  const account = useSnapshot();
  const today = useToday();
  const [session, setSession] = useState<PreviousAppSession>({ state: 'idle' });

  function showFailure(error: unknown): void {
    const errorCode = error instanceof ImportFileError ? error.code : 'unreadable';
    setSession({ state: 'failed', errorCode });
  }

  async function parseFile(file: LoadedFile, options: ImportOptions): Promise<void> {
    setSession({ state: 'reading' });
    await waitForPaint();
    try {
      const parsed = await parseImportFile(file.bytes, file.name, options);
      setSession({ state: 'review', review: createReviewSession(parsed, account) });
    } catch (error) {
      if (!(error instanceof ImportFileError) || error.ambiguity === null)
        return showFailure(error);
      setSession({
        state: 'question',
        ambiguity: error.ambiguity,
        submitAnswer: (answer) => void parseFile(file, { ...options, ...answer }),
      });
    }
  }

  function pickFile(): void {
    setSession({ state: 'reading' });
    loadFile(fileSystem).then(
      (file) => (file === null ? setSession({ state: 'idle' }) : parseFile(file, { today })),
      showFailure,
    );
  }

  return { session, pickFile };
}
