import type { Scene } from './scene.ts';

export const summaryScenes: Scene[] = [];
