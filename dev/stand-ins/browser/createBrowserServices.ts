import { createAxiosApiClient } from '@venula/mobile/adapters/axiosApiClient';
import type { Connectivity, Device, Services } from '@venula/mobile/ports';
import { BrowserDatePicker } from './BrowserDatePicker';
import {
  browserFileSystem,
  browserPhotoPicker,
  browserSharing,
  getBrowserFile,
} from './browserFiles';
import { browserSecureStorage, createBrowserRecordStorage } from './browserStorage';

const browserConnectivity: Connectivity = {
  addListener(listener) {
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState);
    window.addEventListener('offline', reportState);
    reportState();
    return () => {
      window.removeEventListener('online', reportState);
      window.removeEventListener('offline', reportState);
    };
  },
};

const browserDevice: Device = {
  openSystemSettings: () => Promise.resolve(alert('On a phone, this opens the system settings.')),
  setTheme: () => {},
  playHaptic: () => {},
  keepAwake: () => () => {},
};

export function createBrowserServices({ apiUrl }: { apiUrl: string }): Services {
  return {
    apiClient: createAxiosApiClient({ apiUrl, createFilePart: getBrowserFile }),
    secureStorage: browserSecureStorage,
    recordStorage: createBrowserRecordStorage(),
    connectivity: browserConnectivity,
    photoPicker: browserPhotoPicker,
    fileSystem: browserFileSystem,
    sharing: browserSharing,
    device: browserDevice,
    DatePicker: BrowserDatePicker,
  };
}
