import { importFailureCodeSchema, type ImportFailureCode } from '@venula/domain';
import { useCallback } from 'react';
import { getErrorCode, type ErrorCode } from '../data';
import { useI18n } from '../i18n';

function isImportFailure(code: ErrorCode): code is ImportFailureCode {
  return importFailureCodeSchema.safeParse(code).success;
}

/** Returns a function that words a caught error. The import screen words its own failure codes. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useI18n();
  return useCallback(
    (error) => {
      const code = getErrorCode(error);
      return t(isImportFailure(code) ? 'errors.internal_error' : `errors.${code}`);
    },
    [t],
  );
}
