import type { Scene } from './scene.ts';

export const dashboardScenes: Scene[] = [];
