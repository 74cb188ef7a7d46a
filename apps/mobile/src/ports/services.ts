import type { ApiClient } from './apiClient.ts';
import type { Connectivity } from './connectivity.ts';
import type { DatePicker } from './datePicker.ts';
import type { Device } from './device.ts';
import type { FileSystem, PhotoPicker, Sharing } from './files.ts';
import type { RecordStorage, SecureStorage } from './storage.ts';

/** Every boundary to the device and the network. An entry point passes one to `App`. */
export interface Services {
  apiClient: ApiClient;
  secureStorage: SecureStorage;
  recordStorage: RecordStorage;
  connectivity: Connectivity;
  photoPicker: PhotoPicker;
  fileSystem: FileSystem;
  sharing: Sharing;
  device: Device;
  DatePicker: DatePicker;
}
