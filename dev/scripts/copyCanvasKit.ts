import { copyFileSync, mkdirSync } from 'node:fs';

/** Copies Skia's browser build to `public/`, from where `loadCanvasKit` requests it. */
export function copyCanvasKit(): void {
  const publicDirectory = new URL('../public/', import.meta.url);
  const scriptUrl = import.meta.resolve('canvaskit-wasm/bin/full/canvaskit.js');
  mkdirSync(publicDirectory, { recursive: true });
  for (const fileName of ['canvaskit.js', 'canvaskit.wasm']) {
    copyFileSync(new URL(fileName, scriptUrl), new URL(fileName, publicDirectory));
  }
}
