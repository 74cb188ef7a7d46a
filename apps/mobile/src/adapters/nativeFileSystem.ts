import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';
import type { FileSystem } from '../ports';

export const SHARING_DIRECTORY_NAME = 'Sharing';
const DOCUMENT_DIRECTORY_NAME = 'DocumentPicker';

/** Where the Expo modules and `nativeSharing` write, within the cache directory. */
const TEMPORARY_DIRECTORY_NAMES = [
  DOCUMENT_DIRECTORY_NAME,
  'ImagePicker',
  'ImageManipulator',
  'Print',
  SHARING_DIRECTORY_NAME,
];

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function moveToCache(file: File): Promise<void> {
  const directory = new Directory(Paths.cache, DOCUMENT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  await file.move(new File(directory, createUuid() + file.extension));
}

export const nativeFileSystem: FileSystem = {
  async pickDocument(type) {
    // iOS puts a copy in the app's tmp directory, and `copyToCacheDirectory` would leave it there.
    const isCopiedBySystem = Platform.OS === 'ios';
    const result = await getDocumentAsync({
      // Android providers report no reliable MIME type for CSV and JSON files.
      type: type === 'pdf' ? 'application/pdf' : '*/*',
      copyToCacheDirectory: !isCopiedBySystem,
    });
    const asset = result.assets?.[0];
    if (asset === undefined) return null;
    const { name, mimeType = 'application/octet-stream' } = asset;
    const file = new File(asset.uri);
    if (isCopiedBySystem) await moveToCache(file);
    return { uri: file.uri, name, mimeType, sizeBytes: file.size };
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
