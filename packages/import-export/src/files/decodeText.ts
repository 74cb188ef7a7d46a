import { ImportFileError } from '../ImportFileError.ts';

/** A global of Hermes, browsers and Node. The package compiles without DOM and Node types. */
declare const TextDecoder: new (
  label: 'utf-8',
  options: { fatal: boolean },
) => { decode: (bytes: Uint8Array) => string };

/** Decodes UTF-8 and drops a byte order mark. */
export function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportFileError(
      'not_utf8',
      'The file is not UTF-8 text. Save it again as "CSV UTF-8" or as XLSX',
    );
  }
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportFileError('corrupt_file', 'The file is not valid JSON');
  }
}
