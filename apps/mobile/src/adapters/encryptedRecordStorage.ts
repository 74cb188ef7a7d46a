import AsyncStorage from '@react-native-async-storage/async-storage';
import { aesDecryptAsync, aesEncryptAsync, AESSealedData } from 'expo-crypto';
import {
  CorruptEntryError,
  type AccountStorage,
  type RecordStorage,
  type SecureStorage,
} from '../ports';
import { createEncryptionKeys, type EncryptionKeys } from './encryptionKeys';

function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

function openAccountStorage(userId: string, keys: EncryptionKeys): AccountStorage {
  const prefix = `account.${userId}.`;

  /** Authenticates the storage key with the content, so that no entry passes for another. */
  function getCipherOptions(name: string): { additionalData: Uint8Array } {
    return { additionalData: encodeText(prefix + name) };
  }

  async function listEntryNames(): Promise<string[]> {
    const storageKeys = await AsyncStorage.getAllKeys();
    return storageKeys
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length));
  }

  async function deleteEntries(names: string[]): Promise<void> {
    // AsyncStorage rejects an empty list.
    if (names.length > 0) await AsyncStorage.multiRemove(names.map((name) => prefix + name));
  }

  return {
    listEntryNames,
    deleteEntries,
    async readEntry(name) {
      const ciphertext = await AsyncStorage.getItem(prefix + name);
      if (ciphertext === null) return null;
      const key = await keys.loadKey(userId);
      try {
        const sealedData = AESSealedData.fromCombined(ciphertext);
        const bytes = await aesDecryptAsync(sealedData, key, getCipherOptions(name));
        // A chunk may begin with a U+FEFF that belongs to the text.
        return new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes);
      } catch {
        throw new CorruptEntryError(name);
      }
    },
    async writeEntry(name, text) {
      const key = await keys.loadKey(userId);
      const sealedData = await aesEncryptAsync(encodeText(text), key, getCipherOptions(name));
      await AsyncStorage.setItem(prefix + name, await sealedData.combined('base64'));
    },
    async deleteAll() {
      try {
        await deleteEntries(await listEntryNames());
      } finally {
        await keys.deleteKey(userId);
      }
    },
  };
}

/** AsyncStorage under AES-GCM, with a random nonce for each write. */
export function createEncryptedRecordStorage(secureStorage: SecureStorage): RecordStorage {
  const keys = createEncryptionKeys(secureStorage);
  return { openAccountStorage: (userId) => openAccountStorage(userId, keys) };
}
