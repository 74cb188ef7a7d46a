import type { Scene } from './scene.ts';

export const contextScenes: Scene[] = [];
