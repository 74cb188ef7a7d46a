import type { Box } from '../../textToken.ts';
import type { GrayImage } from './grayImage.ts';

/** Connected ink: a glyph, a part of one, or several that touch. */
export interface Component extends Box {
  area: number;
  /** The darkest level. */
  minLevel: number;
}

/** Consecutive ink pixels of one row, as a node of a union-find forest. */
interface Run {
  start: number;
  end: number;
  parent: Run | null;
  component: Component;
}

function findRoot(run: Run): Run {
  let root = run;
  while (root.parent !== null) root = root.parent;
  if (root !== run) run.parent = root;
  return root;
}

function joinRuns(first: Run, second: Run): void {
  const [root, child] = [findRoot(first), findRoot(second)];
  if (root === child) return;
  child.parent = root;
  const { component } = root;
  component.left = Math.min(component.left, child.component.left);
  component.top = Math.min(component.top, child.component.top);
  component.right = Math.max(component.right, child.component.right);
  component.bottom = Math.max(component.bottom, child.component.bottom);
  component.minLevel = Math.min(component.minLevel, child.component.minLevel);
  component.area += child.component.area;
}

function findRuns({ pixels, width }: GrayImage, y: number, threshold: number): Run[] {
  const runs: Run[] = [];
  const offset = y * width;
  for (let x = 0; x < width; x++) {
    if (pixels[offset + x]! >= threshold) continue;
    const start = x;
    let minLevel = threshold;
    for (; x < width && pixels[offset + x]! < threshold; x++) {
      minLevel = Math.min(minLevel, pixels[offset + x]!);
    }
    const component = { left: start, top: y, right: x, bottom: y + 1, area: x - start, minLevel };
    runs.push({ start, end: x, parent: null, component });
  }
  return runs;
}

/** Returns the 8-connected components of the pixels that are darker than `threshold`. */
export function findComponents(image: GrayImage, threshold: number): Component[] {
  const firstRuns: Run[] = [];
  let previousRuns: Run[] = [];
  for (let y = 0; y < image.height; y++) {
    const runs = findRuns(image, y, threshold);
    let firstIndex = 0;
    for (const run of runs) {
      while ((previousRuns[firstIndex]?.end ?? Infinity) < run.start) firstIndex++;
      for (let index = firstIndex; (previousRuns[index]?.start ?? Infinity) <= run.end; index++) {
        joinRuns(previousRuns[index]!, run);
      }
      if (run.parent === null) firstRuns.push(run);
    }
    previousRuns = runs;
  }
  return firstRuns.filter((run) => run.parent === null).map((run) => run.component);
}
