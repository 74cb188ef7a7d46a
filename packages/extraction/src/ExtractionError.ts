import type { ImportFailureCode } from '@venula/domain';

/** A refusal whose `code` the app explains to the user. The message never contains report text. */
export class ExtractionError extends Error {
  readonly code: ImportFailureCode;

  constructor(code: ImportFailureCode, message: string = code, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ExtractionError';
    this.code = code;
  }
}
