import AsyncStorage from '@react-native-async-storage/async-storage';
import { createInMemorySecureStorage } from '../../../../../dev/stand-ins/in-memory/inMemoryStorage';
import { readChunks, writeChunks } from '../../data/storage/chunks';
import { CorruptEntryError, MAX_ENTRY_LENGTH } from '../../ports';
import { createEncryptedRecordStorage } from '../encryptedRecordStorage';

jest.mock('expo-crypto', () => require('../../../test/nodeCrypto'));

const TEXT = 'Ferritin 11 µg/L';
let secureStorage;

/** Opens the storage as a new launch of the app does. */
function openStorage(userId = 'first') {
  return createEncryptedRecordStorage(secureStorage).openAccountStorage(userId);
}

function readRawEntry(name) {
  return AsyncStorage.getItem(`account.first.${name}`);
}

beforeEach(async () => {
  await AsyncStorage.clear();
  secureStorage = createInMemorySecureStorage();
});

it('reads an entry after a restart', async () => {
  await openStorage().writeEntry('entry', TEXT);

  expect(await openStorage().readEntry('entry')).toBe(TEXT);
});

it('stores no plaintext', async () => {
  await openStorage().writeEntry('entry', TEXT);

  expect(atob(await readRawEntry('entry'))).not.toContain('Ferritin');
});

it('uses one key for concurrent first writes', async () => {
  const storage = openStorage();
  await Promise.all([storage.writeEntry('one', '1'), storage.writeEntry('two', '2')]);

  const texts = [await openStorage().readEntry('one'), await openStorage().readEntry('two')];

  expect(texts).toEqual(['1', '2']);
});

it('keeps the longest entry of three-byte characters under 1 MB', async () => {
  await openStorage().writeEntry('entry', '≤'.repeat(MAX_ENTRY_LENGTH));

  expect((await readRawEntry('entry')).length).toBeLessThan(1_000_000);
});

it('keeps an emoji at the boundary of two chunks', async () => {
  const text = `${'a'.repeat(MAX_ENTRY_LENGTH - 2)}🩸`;
  const location = await writeChunks(openStorage(), 'value', text);

  expect((await readChunks(openStorage(), location)).slice(-3)).toBe('a🩸');
});

it('reports an entry that was copied from another name as corrupt', async () => {
  await openStorage().writeEntry('entry', TEXT);
  await AsyncStorage.setItem('account.first.copy', await readRawEntry('entry'));

  await expect(openStorage().readEntry('copy')).rejects.toThrow(CorruptEntryError);
});

it('reports an entry whose key is lost as corrupt', async () => {
  await openStorage().writeEntry('entry', TEXT);
  secureStorage.items.clear();

  await expect(openStorage().readEntry('entry')).rejects.toThrow(CorruptEntryError);
});

it('keeps the key when the Keychain fails once', async () => {
  await openStorage().writeEntry('entry', TEXT);
  jest.spyOn(secureStorage, 'readItem').mockRejectedValueOnce(new Error('locked'));
  const storage = openStorage();

  await expect(storage.readEntry('entry')).rejects.toThrow('locked');

  expect(await storage.readEntry('entry')).toBe(TEXT);
});

it('deletes the entries and the key of only one account', async () => {
  await openStorage('first').writeEntry('entry', TEXT);
  await openStorage('second').writeEntry('entry', TEXT);

  await openStorage('first').deleteAll();

  expect(await AsyncStorage.getAllKeys()).toEqual(['account.second.entry']);
  expect(Object.keys(JSON.parse(secureStorage.items.get('encryptionKeys')))).toEqual(['second']);
});
