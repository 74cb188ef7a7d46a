import { createImage, getWidth, sampleImage, type GrayImage } from '../image/grayImage.ts';
import type { Segment } from '../segmentation/segments.ts';

/** The input height of Tesseract's networks. */
const LINE_HEIGHT = 48;
const SIDE_PADDING = 7;

/** How a segment is drawn for the network. Different styles give partly independent readings. */
export interface LineStyle {
  /** The height of digits, in pixels of the line image. */
  textHeight: number;
  /** Horizontal scale over vertical scale. */
  stretch: number;
}

export interface LineImage {
  image: GrayImage;
  /** Maps an x of `image` to the page. */
  toPageX: (x: number) => number;
}

/** Draws `segment` alone on white, without the ascenders and descenders of the adjacent rows. */
export function drawLineImage(page: GrayImage, segment: Segment, style: LineStyle): LineImage {
  const scaleY = style.textHeight / segment.textHeight;
  const scaleX = scaleY * style.stretch;
  const image = createImage(Math.ceil(getWidth(segment) * scaleX) + 2 * SIDE_PADDING, LINE_HEIGHT);
  const toPageX = (x: number): number => segment.left + (x - SIDE_PADDING) / scaleX;
  const baseline = (LINE_HEIGHT + style.textHeight) / 2 - 2;

  // The margin keeps the soft edges of strokes, and a comma's tail that is too faint to be ink.
  const margin = 0.12 * segment.textHeight;
  const top = segment.top - margin;
  const bottom = Math.max(segment.bottom + margin, segment.baseline + 2 * margin);
  for (let y = 0; y < LINE_HEIGHT; y++) {
    const pageY = segment.baseline + (y - baseline) / scaleY;
    if (pageY < top || pageY > bottom) continue;
    for (let x = 0; x < image.width; x++) {
      const pageX = toPageX(x);
      if (pageX < segment.left - margin || pageX > segment.right + margin) continue;
      image.pixels[y * image.width + x] = sampleImage(page, pageX, pageY);
    }
  }
  return { image, toPageX };
}
