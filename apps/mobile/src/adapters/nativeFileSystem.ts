import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import type { FileSystem } from '../ports';

export const SHARING_DIRECTORY_NAME = 'Sharing';

/** Where the Expo modules and `nativeSharing` write, within the cache directory. */
const TEMPORARY_DIRECTORY_NAMES = [
  'DocumentPicker',
  'ImagePicker',
  'ImageManipulator',
  'Print',
  SHARING_DIRECTORY_NAME,
];

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const nativeFileSystem: FileSystem = {
  async pickDocument(type) {
    // Android providers report no reliable MIME type for CSV and JSON files.
    const result = await getDocumentAsync({ type: type === 'pdf' ? 'application/pdf' : '*/*' });
    const asset = result.assets?.[0];
    if (asset === undefined) return null;
    const { uri, name, mimeType = 'application/octet-stream' } = asset;
    return { uri, name, mimeType, sizeBytes: new File(uri).size };
  },

  readBytes: (file) => new File(file.uri).bytes(),

  deleteFiles: (files) =>
    Promise.resolve().then(() => {
      for (const file of files) deleteIfPresent(new File(file.uri));
    }),

  deleteTemporaryFiles: () =>
    Promise.resolve().then(() => {
      for (const name of TEMPORARY_DIRECTORY_NAMES)
        deleteIfPresent(new Directory(Paths.cache, name));
    }),
};
