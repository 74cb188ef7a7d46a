import { computeSum } from '../../statistics.ts';
import type { GrayImage, Point } from '../image/grayImage.ts';
import { INK_THRESHOLD } from '../image/contrast.ts';
import { findBest, listSteps } from '../numerics.ts';
import type { RowLink } from './rowField.ts';

/** In text heights. */
const TILE_WIDTH = 12;
const TILE_HEIGHT = 7;
const MIN_TILE_GLYPH_COUNT = 3;
const MAX_SLOPE = 0.24;
const COARSE_SLOPE_STEP = 0.02;
const FINE_SLOPE_STEP = 0.004;
/** Ink is sampled at this many points per text height. */
const SAMPLE_DENSITY = 14;

/** The ink of one tile, relative to `center`. */
interface Tile {
  center: Point;
  xs: number[];
  ys: number[];
}

/** Maps a point of the rotated frame, in which the text runs along x, to the image. */
export type FrameMapping = (x: number, y: number) => Point;

function collectInk(image: GrayImage, toImage: FrameMapping, center: Point, step: number): Tile {
  const tile: Tile = { center, xs: [], ys: [] };
  const [halfWidth, halfHeight] = [
    (TILE_WIDTH * SAMPLE_DENSITY) / 2,
    (TILE_HEIGHT * SAMPLE_DENSITY) / 2,
  ];
  const origin = toImage(center.x, center.y);
  const next = toImage(center.x + step, center.y);
  const [stepX, stepY] = [next.x - origin.x, next.y - origin.y];
  for (let row = -halfHeight; row < halfHeight; row++) {
    for (let column = -halfWidth; column < halfWidth; column += 2) {
      const x = Math.round(origin.x + column * stepX - row * stepY);
      const y = Math.round(origin.y + column * stepY + row * stepX);
      const isInside = x >= 0 && x < image.width && y >= 0 && y < image.height;
      if (!isInside || image.pixels[y * image.width + x]! >= INK_THRESHOLD) continue;
      tile.xs.push(column);
      // Without the dither, the sampling grid itself would favour a slope of zero.
      tile.ys.push(row + (((column + halfWidth) * 0.309) % 1));
    }
  }
  return tile;
}

/** Projects the ink along `slope`. Baselines and rules give steep edges at their own slope. */
function measureSharpness({ xs, ys }: Tile, slope: number): number {
  const profile = new Float32Array(2 * TILE_HEIGHT * SAMPLE_DENSITY);
  const middle = profile.length / 2;
  for (let index = 0; index < xs.length; index++) {
    const position = middle + ys[index]! - slope * xs[index]!;
    const bin = position | 0;
    profile[bin]! += 1 - (position - bin);
    profile[bin + 1]! += position - bin;
  }
  // The tile's own upper and lower edges cut through glyphs, and are left out.
  const reach = (TILE_HEIGHT * SAMPLE_DENSITY) / 2 - 4;
  let sharpness = 0;
  for (let bin = middle - reach; bin < middle + reach - 2; bin++) {
    sharpness += (profile[bin + 2]! - profile[bin]!) ** 2;
  }
  return sharpness;
}

function measureTile(tile: Tile, step: number): RowLink {
  const scoreSlope = (slope: number): number => measureSharpness(tile, slope);
  const coarseSlope = findBest(listSteps(MAX_SLOPE, COARSE_SLOPE_STEP), scoreSlope)!;
  const fineSlopes = listSteps(COARSE_SLOPE_STEP, FINE_SLOPE_STEP).map(
    (offset) => coarseSlope + offset,
  );
  const slope = findBest(fineSlopes, scoreSlope)!;

  const meanX = computeSum(tile.xs) / tile.xs.length;
  const meanY = computeSum(tile.ys) / tile.ys.length;
  const spread = Math.sqrt(computeSum(tile.xs.map((x) => (x - meanX) ** 2)) / tile.xs.length);
  const getPoint = (offset: number): Point => ({
    x: tile.center.x + (meanX + offset) * step,
    y: tile.center.y + (meanY + offset * slope) * step,
  });
  // Text has a distinct peak. A logo, a barcode or a textured surface has none.
  const shoulder = (scoreSlope(slope - 0.08) + scoreSlope(slope + 0.08)) / 2;
  const distinctness = Math.max(0, 1 - shoulder / Math.max(1, scoreSlope(slope)));
  return { start: getPoint(-1.5 * spread), end: getPoint(1.5 * spread), weight: distinctness ** 2 };
}

/** Measures the slope of the text around `glyphCenters`. All points are in the rotated frame. */
export function measureLocalSlopes(
  image: GrayImage,
  toImage: FrameMapping,
  glyphCenters: Point[],
  textHeight: number,
): RowLink[] {
  const [spacingX, spacingY] = [(TILE_WIDTH * textHeight) / 2, (TILE_HEIGHT - 1) * textHeight];
  const getTileCenter = ({ x, y }: Point): Point => ({
    x: Math.round(x / spacingX) * spacingX,
    y: Math.round(y / spacingY) * spacingY,
  });
  const glyphGroups = Map.groupBy(glyphCenters.map(getTileCenter), ({ x, y }) => `${x},${y}`);

  const step = textHeight / SAMPLE_DENSITY;
  return [...glyphGroups.values()]
    .filter((centers) => centers.length >= MIN_TILE_GLYPH_COUNT)
    .map((centers) => collectInk(image, toImage, centers[0]!, step))
    .filter((tile) => tile.xs.length >= 5 * SAMPLE_DENSITY)
    .map((tile) => measureTile(tile, step));
}
