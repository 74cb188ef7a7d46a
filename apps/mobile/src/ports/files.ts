/** A temporary copy in the app's cache directory. */
export interface PickedFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

/** `files` are JPEG images of at most 4,000 px a side. */
export type PhotoResult =
  | { status: 'picked'; files: PickedFile[] }
  | { status: 'cancelled' }
  | { status: 'permissionDenied' };

export interface PhotoPicker {
  takePhoto: () => Promise<PhotoResult>;
  pickPhotos: (maxCount: number) => Promise<PhotoResult>;
}

export interface FileSystem {
  /** Resolves to null if the user cancels. */
  pickDocument: (type: 'pdf' | 'any') => Promise<PickedFile | null>;
  readBytes: (file: PickedFile) => Promise<Uint8Array>;
  deleteFiles: (files: PickedFile[]) => Promise<void>;
  /** Deletes every picked, converted, printed and shared file. */
  deleteTemporaryFiles: () => Promise<void>;
}

/** Both methods open the system's share sheet. */
export interface Sharing {
  shareTextFile: (file: { name: string; mimeType: string; text: string }) => Promise<void>;
  /** Prints `html` to a PDF file on A4 pages. */
  sharePdf: (document: { name: string; html: string }) => Promise<void>;
}
