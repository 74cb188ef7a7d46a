const IMAGE_SIGNATURES = [/^\xff\xd8\xff/, /^\x89PNG\r\n/, /^RIFF.{4}WEBP/s];
/** PDF readers accept the header anywhere in the first kilobyte. */
const HEADER_BYTE_COUNT = 1024;

/** Detects a PDF or a JPEG, PNG or WebP image by its signature. Returns null for other types. */
export function detectFileType(bytes: Uint8Array): 'pdf' | 'image' | null {
  const header = Buffer.from(bytes.subarray(0, HEADER_BYTE_COUNT)).toString('latin1');
  if (IMAGE_SIGNATURES.some((signature) => signature.test(header))) return 'image';
  return header.includes('%PDF-') ? 'pdf' : null;
}
