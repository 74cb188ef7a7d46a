import type {
  Device,
  FileSystem,
  HapticKind,
  PhotoPicker,
  PhotoResult,
  PickedFile,
  Sharing,
} from '@venula/mobile/ports';

export interface InMemoryPhotoPicker extends PhotoPicker {
  /** What the camera and the library return. Null gives one new photo for each call. */
  result: PhotoResult | null;
}

export function createInMemoryPhotoPicker(): InMemoryPhotoPicker {
  let photoCount = 0;
  function pickPhoto(): Promise<PhotoResult> {
    photoCount += 1;
    const name = `page-${photoCount}.jpg`;
    const file = { uri: `memory:///${name}`, name, mimeType: 'image/jpeg', sizeBytes: 1 };
    return Promise.resolve(picker.result ?? { status: 'picked', files: [file] });
  }
  const picker: InMemoryPhotoPicker = { result: null, takePhoto: pickPhoto, pickPhotos: pickPhoto };
  return picker;
}

export interface InMemoryFileSystem extends FileSystem {
  /** What the user picks. Null cancels the picker. `sizeBytes` replaces the length of `text`. */
  document: { name: string; text: string; sizeBytes?: number } | null;
  deletedFiles: PickedFile[];
}

export function createInMemoryFileSystem(): InMemoryFileSystem {
  const getBytes = (): Uint8Array => new TextEncoder().encode(fileSystem.document?.text);
  const fileSystem: InMemoryFileSystem = {
    document: { name: 'report.pdf', text: '%PDF-1.7' },
    deletedFiles: [],
    pickDocument(type) {
      if (fileSystem.document === null) return Promise.resolve(null);
      const { name, sizeBytes = getBytes().length } = fileSystem.document;
      const mimeType = type === 'pdf' ? 'application/pdf' : 'application/octet-stream';
      return Promise.resolve({ uri: `memory:///${name}`, name, mimeType, sizeBytes });
    },
    readBytes: () => Promise.resolve(getBytes()),
    deleteFiles: (files) => Promise.resolve(void fileSystem.deletedFiles.push(...files)),
    deleteTemporaryFiles: () => Promise.resolve(),
  };
  return fileSystem;
}

export interface InMemorySharing extends Sharing {
  /** The `text` of a PDF is its HTML source. */
  sharedFiles: { name: string; mimeType: string; text: string }[];
}

export function createInMemorySharing(): InMemorySharing {
  const sharedFiles: InMemorySharing['sharedFiles'] = [];
  const shareTextFile: Sharing['shareTextFile'] = (file) =>
    Promise.resolve(void sharedFiles.push(file));
  return {
    sharedFiles,
    shareTextFile,
    sharePdf: ({ name, html }) => shareTextFile({ name, mimeType: 'application/pdf', text: html }),
  };
}

export interface InMemoryDevice extends Device {
  haptics: HapticKind[];
  hasOpenedSettings: boolean;
  isKeptAwake: boolean;
}

export function createInMemoryDevice(): InMemoryDevice {
  const device: InMemoryDevice = {
    haptics: [],
    hasOpenedSettings: false,
    isKeptAwake: false,
    openSystemSettings() {
      device.hasOpenedSettings = true;
      return Promise.resolve();
    },
    setTheme: () => {},
    playHaptic: (kind) => void device.haptics.push(kind),
    keepAwake() {
      device.isKeptAwake = true;
      return () => {
        device.isKeptAwake = false;
      };
    },
  };
  return device;
}
