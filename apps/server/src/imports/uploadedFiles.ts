import { IMPORT_LIMITS } from '@venula/domain';
import { detectFileType } from '@venula/extraction/detectFileType';
import type { FastifyRequest } from 'fastify';
import { ApiError } from '../http/apiError.ts';

const { maxFileBytes, maxFileCount } = IMPORT_LIMITS;

export const MULTIPART_LIMITS = { fileSize: maxFileBytes, files: maxFileCount, fields: 0 };

export interface UploadedFile {
  content: Buffer;
  fileType: 'pdf' | 'image';
}

function convertMultipartError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const code = error instanceof Error && 'code' in error ? error.code : null;
  if (code === 'FST_REQ_FILE_TOO_LARGE') {
    return new ApiError('file_too_large', `files: a file must have at most ${maxFileBytes} bytes`);
  }
  if (code === 'FST_FILES_LIMIT') {
    return new ApiError('too_many_files', `files: must be at most ${maxFileCount}`);
  }
  return new ApiError(
    'invalid_input',
    'files: the body must be multipart/form-data with only files',
  );
}

/** Yields the files one at a time. The type comes from the content, not from a name or header. */
export async function* readUploadedFiles(request: FastifyRequest): AsyncGenerator<UploadedFile> {
  try {
    for await (const part of request.files()) {
      if (part.fieldname !== 'files')
        throw new ApiError('invalid_input', 'files: is the only field');
      const content = await part.toBuffer();
      const fileType = detectFileType(content);
      if (!fileType) throw new ApiError('unsupported_file_type', 'files: not a PDF or known image');
      yield { content, fileType };
    }
  } catch (error) {
    throw convertMultipartError(error);
  } finally {
    // After a refusal, discard the rest: a phone reads the response only once it has sent the body.
    request.raw.unpipe().resume();
  }
}
