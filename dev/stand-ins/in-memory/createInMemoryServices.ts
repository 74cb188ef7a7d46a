import type { AccountSnapshot } from '@venula/domain';
import type { Services } from '@venula/mobile/ports';
import { createInMemoryApiClient, type InMemoryApiClient } from './inMemoryApiClient.ts';
import { createInMemoryConnectivity, type InMemoryConnectivity } from './inMemoryConnectivity.ts';
import { InMemoryDatePicker } from './InMemoryDatePicker';
import {
  createInMemoryDevice,
  createInMemoryFileSystem,
  createInMemoryPhotoPicker,
  createInMemorySharing,
  type InMemoryDevice,
  type InMemoryFileSystem,
  type InMemoryPhotoPicker,
  type InMemorySharing,
} from './inMemoryDevice.ts';
import {
  createInMemoryRecordStorage,
  createInMemorySecureStorage,
  type InMemoryRecordStorage,
  type InMemorySecureStorage,
} from './inMemoryStorage.ts';

export const IN_MEMORY_PASSWORD = 'in-memory-password';

/** `Services` with the controls and the recordings that tests need. */
export interface InMemoryServices extends Services {
  apiClient: InMemoryApiClient;
  secureStorage: InMemorySecureStorage;
  recordStorage: InMemoryRecordStorage;
  connectivity: InMemoryConnectivity;
  photoPicker: InMemoryPhotoPicker;
  fileSystem: InMemoryFileSystem;
  sharing: InMemorySharing;
  device: InMemoryDevice;
}

/** With `snapshot`, the API holds that account and the device is signed in to it. */
export function createInMemoryServices(snapshot?: AccountSnapshot): InMemoryServices {
  const connectivity = createInMemoryConnectivity();
  const apiClient = createInMemoryApiClient(connectivity.getIsConnected);
  const secureStorage = createInMemorySecureStorage();

  if (snapshot !== undefined) {
    const session = apiClient.addAccount({ password: IN_MEMORY_PASSWORD, snapshot });
    const { email, language, theme } = snapshot.profile;
    secureStorage.items.set('session', JSON.stringify({ ...session, email }));
    secureStorage.items.set('preferences', JSON.stringify({ language, theme }));
  }

  return {
    apiClient,
    secureStorage,
    recordStorage: createInMemoryRecordStorage(),
    connectivity,
    photoPicker: createInMemoryPhotoPicker(),
    fileSystem: createInMemoryFileSystem(),
    sharing: createInMemorySharing(),
    device: createInMemoryDevice(),
    DatePicker: InMemoryDatePicker,
  };
}
