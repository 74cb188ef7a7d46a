import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { SECURE_STORAGE_KEYS, type SecureStorage } from '../ports';

const INSTALLATION_MARKER_KEY = 'isInstalled';
/** Keeps the items out of iCloud and of a backup that is restored on another device. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** The iOS Keychain outlives an uninstall and AsyncStorage does not. */
async function clearKeychainOnFirstLaunch(): Promise<void> {
  if ((await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) !== null) return;
  for (const key of SECURE_STORAGE_KEYS) await SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS);
  await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
}

export function createNativeSecureStorage(): SecureStorage {
  let preparation: Promise<void> | null = null;

  async function prepareKeychain(): Promise<void> {
    try {
      preparation ??= clearKeychainOnFirstLaunch();
      await preparation;
    } catch (error) {
      preparation = null;
      throw error;
    }
  }

  return {
    async readItem(key) {
      await prepareKeychain();
      return SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS);
    },
    async writeItem(key, value) {
      await prepareKeychain();
      await SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS);
    },
    async deleteItem(key) {
      await prepareKeychain();
      await SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS);
    },
  };
}
