import type { PickedFile, Services } from '../ports';
import { createAxiosApiClient } from './axiosApiClient';
import { createEncryptedRecordStorage } from './encryptedRecordStorage';
import { createNativeConnectivity } from './nativeConnectivity';
import { NativeDatePicker } from './NativeDatePicker';
import { nativeDevice } from './nativeDevice';
import { nativeFileSystem } from './nativeFileSystem';
import { nativePhotoPicker } from './nativePhotoPicker';
import { createNativeSecureStorage } from './nativeSecureStorage';
import { nativeSharing } from './nativeSharing';

/**
 * React Native streams a part of this shape from its URI; the standard `FormData` type lacks it.
 * The original file name is not sent, because it often holds the patient's name.
 */
function createFilePart({ uri, mimeType }: PickedFile): Blob {
  return { uri, name: 'report', type: mimeType } as unknown as Blob;
}

export function createNativeServices({ apiUrl }: { apiUrl: string }): Services {
  const secureStorage = createNativeSecureStorage();
  return {
    apiClient: createAxiosApiClient({ apiUrl, createFilePart }),
    secureStorage,
    recordStorage: createEncryptedRecordStorage(secureStorage),
    connectivity: createNativeConnectivity(apiUrl),
    photoPicker: nativePhotoPicker,
    fileSystem: nativeFileSystem,
    sharing: nativeSharing,
    device: nativeDevice,
    DatePicker: NativeDatePicker,
  };
}
