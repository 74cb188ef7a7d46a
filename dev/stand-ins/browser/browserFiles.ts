import type {
  FileSystem,
  PhotoPicker,
  PhotoResult,
  PickedFile,
  Sharing,
} from '@venula/mobile/ports';

const filesByUri = new Map<string, File>();

function registerFile(file: File): PickedFile {
  const uri = URL.createObjectURL(file);
  filesByUri.set(uri, file);
  return { uri, name: file.name, mimeType: file.type, sizeBytes: file.size };
}

function releaseFiles(uris: string[]): Promise<void> {
  for (const uri of uris) {
    URL.revokeObjectURL(uri);
    filesByUri.delete(uri);
  }
  return Promise.resolve();
}

export function getBrowserFile({ uri }: PickedFile): File {
  const file = filesByUri.get(uri);
  if (file === undefined) throw new Error(`The file ${uri} was deleted`);
  return file;
}

/** Resolves to an empty list if the user cancels. */
function chooseFiles(accept: string, maxCount: number): Promise<PickedFile[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple: maxCount > 1, hidden: true });
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])].slice(0, maxCount).map(registerFile));
      input.remove();
    };
    input.click();
  });
}

async function choosePhotos(maxCount: number): Promise<PhotoResult> {
  const files = await chooseFiles('image/jpeg,image/png', maxCount);
  return files.length === 0 ? { status: 'cancelled' } : { status: 'picked', files };
}

/** A file dialog stands in for the camera. Images are passed on as they are. */
export const browserPhotoPicker: PhotoPicker = {
  async takePhoto() {
    const permission = await navigator.permissions.query({ name: 'camera' });
    return permission.state === 'denied' ? { status: 'permissionDenied' } : choosePhotos(1);
  },
  pickPhotos: choosePhotos,
};

export const browserFileSystem: FileSystem = {
  async pickDocument(type) {
    const [file] = await chooseFiles(type === 'pdf' ? 'application/pdf' : '', 1);
    return file ?? null;
  },
  readBytes: async (file) => new Uint8Array(await getBrowserFile(file).arrayBuffer()),
  deleteFiles: (files) => releaseFiles(files.map((file) => file.uri)),
  deleteTemporaryFiles: () => releaseFiles([...filesByUri.keys()]),
};

function downloadText(name: string, type: string, text: string): Promise<void> {
  const { uri } = registerFile(new File([text], name, { type }));
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  return Promise.resolve();
}

/** A page cannot print to a file, so a PDF is downloaded as its HTML source. */
export const browserSharing: Sharing = {
  shareTextFile: ({ name, mimeType, text }) => downloadText(name, mimeType, text),
  sharePdf: ({ name, html }) => downloadText(name.replace(/\.pdf$/, '.html'), 'text/html', html),
};
