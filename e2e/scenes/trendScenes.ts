import type { Scene } from './scene.ts';

export const trendScenes: Scene[] = [];
