import type { Scene } from './scene.ts';

export const settingsScenes: Scene[] = [];
