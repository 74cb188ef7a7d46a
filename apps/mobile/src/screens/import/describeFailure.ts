import { IMPORT_LIMITS } from '@venula/domain';
import type { ErrorCode } from '../../data';
import type { Translate } from '../../i18n';

export const BYTES_PER_MEGABYTE = 1024 * 1024;

const EXCEEDED_LIMITS = {
  file_too_large: IMPORT_LIMITS.maxFileBytes / BYTES_PER_MEGABYTE,
  too_many_files: IMPORT_LIMITS.maxFileCount,
  too_many_pages: IMPORT_LIMITS.maxPdfPageCount,
  too_many_scanned_pages: IMPORT_LIMITS.maxOcrPageCount,
  image_too_large: IMPORT_LIMITS.maxImagePixelCount / 1_000_000,
};

/** The same files may succeed at a second attempt. */
const TRANSIENT_CODES: ErrorCode[] = [
  'needs_connection',
  'timeout',
  'rate_limited',
  'internal_error',
  'not_found',
  'extraction_timeout',
  'extraction_failed',
];

export function isTransientFailure(code: ErrorCode): boolean {
  return TRANSIENT_CODES.includes(code);
}

/** Names the cause of a failed import and says what to do about it. */
export function describeFailure(code: ErrorCode, t: Translate): string {
  switch (code) {
    case 'file_too_large':
    case 'too_many_files':
    case 'too_many_pages':
    case 'too_many_scanned_pages':
    case 'image_too_large':
      return t(`import.failure.${code}`, { limit: EXCEEDED_LIMITS[code] });
    case 'image_too_small':
    case 'image_blurred':
    case 'unsupported_file_type':
    case 'password_protected':
    case 'corrupt_file':
    case 'no_values_found':
    case 'extraction_timeout':
    case 'extraction_failed':
      return t(`import.failure.${code}`);
    case 'not_found':
      return t('import.failure.extraction_failed');
    default:
      return t(`errors.${code}`);
  }
}
