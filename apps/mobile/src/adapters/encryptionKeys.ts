import { AESEncryptionKey } from 'expo-crypto';
import type { SecureStorage } from '../ports';

type EncodedKeys = Record<string, string>;

/** One AES-256 key for each account that has data on this device. */
export interface EncryptionKeys {
  /** Generates and stores the key if the account has none. */
  loadKey: (userId: string) => Promise<AESEncryptionKey>;
  deleteKey: (userId: string) => Promise<void>;
}

export function createEncryptionKeys(secureStorage: SecureStorage): EncryptionKeys {
  // Promises, so that concurrent first writes share one key.
  const loadedKeys = new Map<string, Promise<AESEncryptionKey>>();

  async function readEncodedKeys(): Promise<EncodedKeys> {
    return JSON.parse((await secureStorage.readItem('encryptionKeys')) ?? '{}') as EncodedKeys;
  }

  async function readOrGenerateKey(userId: string): Promise<AESEncryptionKey> {
    const encodedKeys = await readEncodedKeys();
    const encodedKey = encodedKeys[userId];
    if (encodedKey !== undefined) return AESEncryptionKey.import(encodedKey, 'base64');

    const key = await AESEncryptionKey.generate();
    encodedKeys[userId] = await key.encoded('base64');
    await secureStorage.writeItem('encryptionKeys', JSON.stringify(encodedKeys));
    return key;
  }

  return {
    async loadKey(userId) {
      const key = loadedKeys.get(userId) ?? readOrGenerateKey(userId);
      loadedKeys.set(userId, key);
      try {
        return await key;
      } catch (error) {
        loadedKeys.delete(userId);
        throw error;
      }
    },
    async deleteKey(userId) {
      const { [userId]: deletedKey, ...otherKeys } = await readEncodedKeys();
      await secureStorage.writeItem('encryptionKeys', JSON.stringify(otherKeys));
      loadedKeys.delete(userId);
    },
  };
}
