import type { Scene } from './scene.ts';

export const syncScenes: Scene[] = [];
