import type { Scene } from './scene.ts';

export const importScenes: Scene[] = [];
