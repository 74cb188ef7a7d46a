import { unzipSync, type UnzipFileInfo, type Unzipped } from 'fflate';
import { ImportFileError } from '../ImportFileError.ts';

/** A sheet of 50,000 rows and 20 columns is about 40 MB of XML. */
const MAX_UNZIPPED_BYTES = 64 * 1024 * 1024;
const MAX_DEFLATE_OVERHEAD_BYTES = 1024;

export function isZipArchive(bytes: Uint8Array): boolean {
  return [0x50, 0x4b, 0x03, 0x04].every((byte, index) => bytes[index] === byte);
}

/**
 * Unzips the entries whose path passes `isSelected`. fflate allocates the declared size of an
 * entry and never grows it, so the sum of those sizes bounds the memory.
 */
export function unzipEntries(bytes: Uint8Array, isSelected: (path: string) => boolean): Unzipped {
  let unzippedBytes = 0;

  function admitEntry({ name, size, originalSize }: UnzipFileInfo): boolean {
    if (!isSelected(name)) return false;
    if (size > originalSize * 1.01 + MAX_DEFLATE_OVERHEAD_BYTES) {
      throw new RangeError(`originalSize ${originalSize} contradicts size ${size}`);
    }
    unzippedBytes += originalSize;
    if (unzippedBytes > MAX_UNZIPPED_BYTES) {
      const message = `The archive unzips to more than ${MAX_UNZIPPED_BYTES} bytes`;
      throw new ImportFileError('file_too_large', message);
    }
    return true;
  }

  try {
    return unzipSync(bytes, { filter: admitEntry });
  } catch (error) {
    if (error instanceof ImportFileError) throw error;
    throw new ImportFileError('corrupt_file', 'The ZIP archive is damaged');
  }
}
