import type { Scene } from './scene.ts';

export const catalogueScenes: Scene[] = [];
