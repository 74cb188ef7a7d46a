import { IMPORT_LIMITS } from '@venula/domain';
import sharp from 'sharp';
import { ExtractionError } from '../../ExtractionError.ts';
import type { GrayImage } from './grayImage.ts';

/** An A4 page that fills the frame keeps 280 dpi. More costs time and does not read better. */
const MAX_PIXEL_COUNT = 7_700_000;
/** Smaller images are enlarged, so that the filters' windows suit their glyphs. */
const MIN_PIXEL_COUNT = 2_000_000;
const MIN_SIDE_LENGTH = 200;

export interface DecodedImage {
  image: GrayImage;
  /** Pixels of `image` per pixel of the file. */
  scale: number;
}

function throwCorruptFile(cause: unknown): never {
  throw new ExtractionError('corrupt_file', `image cannot be decoded: ${String(cause)}`);
}

function assertDimensions(width: number, height: number): void {
  const { maxImagePixelCount } = IMPORT_LIMITS;
  if (width * height > maxImagePixelCount) {
    const message = `image must have at most ${maxImagePixelCount} pixels, received ${width}x${height}`;
    throw new ExtractionError('image_too_large', message);
  }
  if (Math.min(width, height) < MIN_SIDE_LENGTH) {
    const message = `image sides must be at least ${MIN_SIDE_LENGTH} px, received ${width}x${height}`;
    throw new ExtractionError('image_too_small', message);
  }
}

/** Decodes to grey levels at the working resolution, with the EXIF orientation applied. */
export async function decodeImage(bytes: Uint8Array): Promise<DecodedImage> {
  // The header is read without a limit, so that an oversized image gets its own failure code.
  const openImage = async () => sharp(bytes, { limitInputPixels: false }).metadata();
  const { width, height } = (await openImage().catch(throwCorruptFile)).autoOrient;
  assertDimensions(width, height);

  const pixelCount = Math.min(MAX_PIXEL_COUNT, Math.max(MIN_PIXEL_COUNT, width * height));
  const scale = Math.sqrt(pixelCount / (width * height));
  const { data, info } = await sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize({ width: Math.round(width * scale) })
    .flatten({ background: 'white' })
    .grayscale()
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwCorruptFile);
  const pixels = new Uint8Array(data.buffer, data.byteOffset, data.length);
  return { image: { pixels, width: info.width, height: info.height }, scale };
}
