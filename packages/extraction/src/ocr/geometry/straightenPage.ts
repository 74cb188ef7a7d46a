import { getHeight, uniteBoxes } from '../../layout/geometry.ts';
import type { Box } from '../../textToken.ts';
import {
  createImage,
  getWidth,
  sampleImage,
  type GrayImage,
  type Point,
} from '../image/grayImage.ts';
import { findColumnSlant, getSlantedX, getStraightX } from './columnSlant.ts';
import { measureLocalSlopes, type FrameMapping } from './localSlopes.ts';
import { fitRowField, getStraightY, type RowField } from './rowField.ts';
import type { TextDirection } from './textDirection.ts';

/** The height of digits in the straightened page, in pixels. */
const TEXT_HEIGHT = 22;
const MAX_PIXEL_COUNT = 9_000_000;
/** In text heights. Covers single glyphs beside the text, such as a column of flags. */
const MARGIN = 8;
/** The mapping is computed at this spacing in pixels, and interpolated between. */
const MESH_SPACING = 16;

export interface Page {
  image: GrayImage;
  textHeight: number;
}

function rotatePoint({ x, y }: Point, angle: number): Point {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

function getBounds(points: Point[], margin: number): Box {
  return uniteBoxes(
    points.map(({ x, y }) => ({
      left: x - margin,
      top: y - margin,
      right: x + margin,
      bottom: y + margin,
    })),
  );
}

/** Inverts `getStraightY` by fixed-point iteration. */
function findCurvedY(field: RowField, x: number, straightY: number): number {
  let y = straightY;
  for (let iteration = 0; iteration < 4; iteration++)
    y += straightY - getStraightY(field, { x, y });
  return y;
}

function warpImage(
  source: GrayImage,
  width: number,
  height: number,
  toSource: FrameMapping,
): GrayImage {
  const output = createImage(width, height);
  const mapMeshRow = (y: number): Point[] =>
    Array.from({ length: width / MESH_SPACING + 1 }, (_, column) =>
      toSource(column * MESH_SPACING, y),
    );

  let upperPoints = mapMeshRow(0);
  for (let top = 0; top < height; top += MESH_SPACING) {
    const lowerPoints = mapMeshRow(top + MESH_SPACING);
    for (let column = 0; column < width / MESH_SPACING; column++) {
      const corners = [
        upperPoints[column]!,
        upperPoints[column + 1]!,
        lowerPoints[column]!,
      ] as const;
      fillMeshCell(output, top * width + column * MESH_SPACING, source, ...corners);
    }
    upperPoints = lowerPoints;
  }
  return output;
}

function fillMeshCell(
  output: GrayImage,
  offset: number,
  source: GrayImage,
  topLeft: Point,
  topRight: Point,
  bottomLeft: Point,
): void {
  const columnStepX = (topRight.x - topLeft.x) / MESH_SPACING;
  const columnStepY = (topRight.y - topLeft.y) / MESH_SPACING;
  for (let row = 0; row < MESH_SPACING; row++) {
    const startX = topLeft.x + ((bottomLeft.x - topLeft.x) * row) / MESH_SPACING;
    const startY = topLeft.y + ((bottomLeft.y - topLeft.y) * row) / MESH_SPACING;
    for (let column = 0; column < MESH_SPACING; column++) {
      const level = sampleImage(
        source,
        startX + column * columnStepX,
        startY + column * columnStepY,
      );
      output.pixels[offset + row * output.width + column] = level;
    }
  }
}

/**
 * Resamples the text area of `image` so that rows are horizontal, columns are vertical and digits have a standard height.
 * `inkImage` is the same image with even illumination. The page's edges need not be visible.
 */
export function straightenPage(
  image: GrayImage,
  inkImage: GrayImage,
  direction: TextDirection,
): Page {
  const { angle, textHeight } = direction;
  const toImage: FrameMapping = (x, y) => rotatePoint({ x, y }, angle);
  const centers = direction.glyphCenters.map((center) => rotatePoint(center, -angle));
  const links = measureLocalSlopes(inkImage, toImage, centers, textHeight);
  const field = fitRowField(links, getBounds(centers, textHeight), textHeight / 15);

  const straightenRow = (point: Point): Point => ({ x: point.x, y: getStraightY(field, point) });
  const allCenters = direction.allCenters.map((center) => rotatePoint(center, -angle));
  const slant = findColumnSlant(allCenters.map(straightenRow), textHeight);
  const straightCenters = centers
    .map(straightenRow)
    .map((center) => ({ x: getStraightX(slant, center), y: center.y }));
  const bounds = getBounds(straightCenters, MARGIN * textHeight);
  const maxScale = Math.sqrt(MAX_PIXEL_COUNT / (getWidth(bounds) * getHeight(bounds)));
  const scale = Math.min(TEXT_HEIGHT / textHeight, maxScale);
  const toMeshLength = (length: number): number =>
    Math.ceil((length * scale) / MESH_SPACING) * MESH_SPACING;

  const straightImage = warpImage(
    image,
    toMeshLength(getWidth(bounds)),
    toMeshLength(getHeight(bounds)),
    (column, row) => {
      const straightY = bounds.top + row / scale;
      const x = getSlantedX(slant, { x: bounds.left + column / scale, y: straightY });
      return toImage(x, findCurvedY(field, x, straightY));
    },
  );
  return { image: straightImage, textHeight: textHeight * scale };
}
