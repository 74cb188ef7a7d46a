import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { createNativeSecureStorage } from '../nativeSecureStorage';

const mockKeychain = new Map();

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: jest.fn(async (key, value) => mockKeychain.set(key, value)),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));

beforeEach(async () => {
  mockKeychain.clear();
  await AsyncStorage.clear();
});

it('clears what a previous installation left in the Keychain', async () => {
  mockKeychain.set('session', 'old').set('preferences', 'old').set('encryptionKeys', 'old');

  await createNativeSecureStorage().readItem('session');

  expect(mockKeychain.size).toBe(0);
});

it('keeps its items on a later launch', async () => {
  await createNativeSecureStorage().writeItem('session', 'token');

  expect(await createNativeSecureStorage().readItem('session')).toBe('token');
});

it('binds items to this device', async () => {
  await createNativeSecureStorage().writeItem('session', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('session', 'token', {
    keychainAccessible: 'thisDeviceOnly',
  });
});
