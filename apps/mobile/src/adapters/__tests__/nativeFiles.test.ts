import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { nativeFileSystem } from '../nativeFileSystem';
import { nativePhotoPicker } from '../nativePhotoPicker';
import { nativeSharing } from '../nativeSharing';

// expo-file-system runs on its own in-memory mock.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

async function createCacheFile(directoryName, name, text = 'content') {
  const file = new File(Paths.cache, directoryName, name);
  file.create({ intermediates: true });
  await file.write(text);
  return file;
}

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

beforeEach(async () => {
  jest.resetAllMocks();
  await nativeFileSystem.deleteTemporaryFiles();
});

describe('the photo picker', () => {
  async function mockHeicPhoto() {
    const original = await createCacheFile('ImagePicker', 'photo.heic');
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: original.uri }],
    });
    const saveAsync = ({ format }) =>
      createCacheFile('ImageManipulator', `photo.${format}`, 'jpeg');
    const renderAsync = async () => ({ saveAsync, release: jest.fn() });
    ImageManipulator.manipulate.mockReturnValue({ renderAsync, release: jest.fn() });
    return original;
  }

  it('reports a denied camera permission as a result', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await nativePhotoPicker.takePhoto()).toEqual({ status: 'permissionDenied' });
  });

  it('reports a closed camera as cancelled', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    ImagePicker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await nativePhotoPicker.takePhoto()).toEqual({ status: 'cancelled' });
  });

  it('converts a photo to JPEG', async () => {
    await mockHeicPhoto();

    const { files } = await nativePhotoPicker.pickPhotos(10);

    expect(files).toMatchObject([{ name: 'photo.jpeg', mimeType: 'image/jpeg', sizeBytes: 4 }]);
  });

  it('decodes a photo at no more than 4000 px a side', async () => {
    const original = await mockHeicPhoto();

    await nativePhotoPicker.pickPhotos(10);

    expect(ImageManipulator.manipulate).toHaveBeenCalledWith(original.uri, {
      maxWidth: 4000,
      maxHeight: 4000,
    });
  });

  it('deletes its copy of a photo that it cannot convert', async () => {
    const original = await mockHeicPhoto();
    ImageManipulator.manipulate.mockReturnValue({
      renderAsync: () => Promise.reject(new Error('decode')),
    });

    await expect(nativePhotoPicker.pickPhotos(10)).rejects.toThrow('decode');

    expect(original.exists).toBe(false);
  });
});

describe('the file system', () => {
  it('measures a picked document whose provider reports no size', async () => {
    const { uri } = await createCacheFile('DocumentPicker', 'copy.csv', 'a,b');
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'export.csv' }] });

    expect(await nativeFileSystem.pickDocument('any')).toMatchObject({
      name: 'export.csv',
      sizeBytes: 3,
    });
  });

  if (Platform.OS === 'ios') {
    it("leaves no copy of a picked document in the system's inbox", async () => {
      const { uri } = await createCacheFile('Inbox', 'report.pdf');
      getDocumentAsync.mockResolvedValue({
        canceled: false,
        assets: [{ uri, name: 'report.pdf' }],
      });

      await nativeFileSystem.pickDocument('pdf');

      expect(new File(uri).exists).toBe(false);
    });
  }

  it('returns null for a cancelled picker', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await nativeFileSystem.pickDocument('pdf')).toBeNull();
  });

  it('reads the bytes of a file', async () => {
    const file = await createCacheFile('DocumentPicker', 'copy.csv', 'ab');

    expect([...(await nativeFileSystem.readBytes(file))]).toEqual([97, 98]);
  });

  it('deletes a file that is listed twice', async () => {
    const file = await createCacheFile('DocumentPicker', 'copy.pdf');

    await nativeFileSystem.deleteFiles([file, file]);

    expect(file.exists).toBe(false);
  });

  it.each(['DocumentPicker', 'ImagePicker', 'ImageManipulator', 'Print', 'Sharing'])(
    'deletes the temporary files in %s',
    async (directoryName) => {
      const file = await createCacheFile(directoryName, 'file');

      await nativeFileSystem.deleteTemporaryFiles();

      expect(file.exists).toBe(false);
    },
  );
});

describe('sharing', () => {
  it('shares a text under the given name', async () => {
    await nativeSharing.shareTextFile({ name: 'venula.csv', mimeType: 'text/csv', text: '5,4 µg' });

    expect([getSharedFile().name, await getSharedFile().text()]).toEqual(['venula.csv', '5,4 µg']);
  });

  it('deletes the previously shared file', async () => {
    await nativeSharing.shareTextFile({ name: 'first.csv', mimeType: 'text/csv', text: '1' });
    const firstFile = getSharedFile();

    await nativeSharing.shareTextFile({ name: 'second.csv', mimeType: 'text/csv', text: '2' });

    expect(firstFile.exists).toBe(false);
  });

  it('shares a printed PDF under the given name', async () => {
    printToFileAsync.mockResolvedValue(await createCacheFile('Print', 'random.pdf', '%PDF'));

    await nativeSharing.sharePdf({ name: 'draw.pdf', html: '<p>Draw</p>' });

    expect([getSharedFile().name, await getSharedFile().text()]).toEqual(['draw.pdf', '%PDF']);
  });
});
