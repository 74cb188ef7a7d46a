import type { Scene } from './scene.ts';

export const authScenes: Scene[] = [];
