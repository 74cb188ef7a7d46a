import { authScenes } from './authScenes.ts';
import { dashboardScenes } from './dashboardScenes.ts';
import { trendScenes } from './trendScenes.ts';
import { drawsScenes } from './drawsScenes.ts';
import { editorScenes } from './editorScenes.ts';
import { importScenes } from './importScenes.ts';
import { reviewScenes } from './reviewScenes.ts';
import { catalogueScenes } from './catalogueScenes.ts';
import { contextScenes } from './contextScenes.ts';
import { summaryScenes } from './summaryScenes.ts';
import { settingsScenes } from './settingsScenes.ts';
import { syncScenes } from './syncScenes.ts';
import type { Scene } from './scene.ts';

export const scenes: Scene[] = [
  ...authScenes,
  ...dashboardScenes,
  ...trendScenes,
  ...drawsScenes,
  ...editorScenes,
  ...importScenes,
  ...reviewScenes,
  ...catalogueScenes,
  ...contextScenes,
  ...summaryScenes,
  ...settingsScenes,
  ...syncScenes,
];
