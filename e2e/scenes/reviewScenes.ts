import type { Scene } from './scene.ts';

export const reviewScenes: Scene[] = [];
