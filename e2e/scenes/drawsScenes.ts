import type { Scene } from './scene.ts';

export const drawsScenes: Scene[] = [];
