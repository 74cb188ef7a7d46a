import type { DateOrder, DecimalSeparator, IsoDate } from '@venula/domain';

export type ImportFileErrorCode =
  | 'file_too_large'
  | 'too_many_rows'
  | 'not_utf8'
  | 'unsupported_file_type'
  | 'corrupt_file'
  | 'unknown_layout'
  | 'no_values_found'
  | 'newer_export_version'
  | 'ambiguous_date_order'
  | 'ambiguous_decimal_separator';

/** A text with two readings. The key of the reading that the user chooses is the value of `option`. */
export type Ambiguity =
  | { option: 'dateOrder'; text: string; readings: Record<DateOrder, IsoDate> }
  | { option: 'decimalSeparator'; text: string; readings: Record<DecimalSeparator, number> };

/** The app words `code`. `message` can be logged, because it never quotes the file. */
export class ImportFileError extends Error {
  override readonly name = 'ImportFileError';
  readonly code: ImportFileErrorCode;
  readonly ambiguity: Ambiguity | null;

  constructor(code: ImportFileErrorCode, message: string, ambiguity: Ambiguity | null = null) {
    super(message);
    this.code = code;
    this.ambiguity = ambiguity;
  }
}
