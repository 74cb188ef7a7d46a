import type { Scene } from './scene.ts';

export const editorScenes: Scene[] = [];
