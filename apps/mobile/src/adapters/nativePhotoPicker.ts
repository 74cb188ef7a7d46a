import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import type { PhotoPicker, PhotoResult, PickedFile } from '../ports';
import { deleteIfPresent } from './nativeFileSystem';

/** An A4 page at 340 dpi. */
const MAX_SIDE_PX = 4000;
const JPEG_QUALITY = 0.9;

/** The server reads no HEIC. Encoding again also applies the orientation and drops the location. */
async function convertToJpeg(sourceUri: string): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: MAX_SIDE_PX,
    maxHeight: MAX_SIDE_PX,
  });
  const image = await context.renderAsync();
  try {
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    const { name, size } = new File(uri);
    return { uri, name, mimeType: 'image/jpeg', sizeBytes: size };
  } finally {
    // The garbage collector does not see the size of these native bitmaps.
    image.release();
    context.release();
  }
}

async function convertPhotos(result: ImagePicker.ImagePickerResult): Promise<PhotoResult> {
  if (result.canceled) return { status: 'cancelled' };
  const files: PickedFile[] = [];
  try {
    // One at a time, because a decoded photo takes about 50 MB.
    for (const asset of result.assets) files.push(await convertToJpeg(asset.uri));
  } finally {
    for (const asset of result.assets) deleteIfPresent(new File(asset.uri));
  }
  return { status: 'picked', files };
}

export const nativePhotoPicker: PhotoPicker = {
  async takePhoto() {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) return { status: 'permissionDenied' };
    return convertPhotos(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
  },

  // The system's photo picker needs no permission on either platform.
  async pickPhotos(maxCount) {
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    return convertPhotos(result);
  },
};
