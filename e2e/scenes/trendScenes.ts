import { buildDemoRecord } from '@venula/dev/demo/buildDemoRecord';
import { addYears } from '@venula/domain';
import type { AppDriver } from '../support/appDriver.ts';
import { buildDraws, type DrawRow } from '../support/buildDraws.ts';
import { getChart, openTrend } from '../support/trendDriver.ts';
import type { Scene } from './scene.ts';

interface History {
  labValueId: string;
  /** Oldest first. */
  results: string[];
  intervalDays?: number;
  ageYears?: number;
}

async function openHistory(app: AppDriver, history: History): Promise<void> {
  const { labValueId, results, intervalDays = 170, ageYears = 40 } = history;
  const rows = results.map((text, index): DrawRow => [
    (results.length - index) * intervalDays,
    { [labValueId]: text },
  ]);
  await openTrend(app, labValueId, {
    profile: { birthDate: addYears(app.today, -ageYears) },
    drawSet: buildDraws(app.today, rows),
  });
}

function createHistoryScene(name: string, history: History): Scene {
  return { name, open: (app) => openHistory(app, history) };
}

const DENSE_RESULTS = Array.from({ length: 200 }, (_, index) =>
  (2.6 + 1.6 * Math.sin(index / 14) + 0.4 * Math.sin(index * 1.7)).toFixed(2),
);

export const trendScenes: Scene[] = [
  {
    name: 'trend',
    isMain: true,
    async open(app: AppDriver): Promise<void> {
      await openTrend(app, 'ferritin', buildDemoRecord(app.today));
      const { width = 0 } = (await getChart(app).boundingBox()) ?? {};
      await getChart(app).click({ position: { x: width * 0.57, y: 100 } });
    },
  },
  createHistoryScene('trend-one-point', { labValueId: 'haemoglobin', results: ['13.4'] }),
  createHistoryScene('trend-outlier', {
    labValueId: 'crp',
    results: ['0.8', '<0.5', '3.1', '186', '7.4', '0.9'],
  }),
  createHistoryScene('trend-one-sided', {
    labValueId: 'egfr',
    results: ['>90', '96', '88', '74', '57'],
    intervalDays: 70,
  }),
  createHistoryScene('trend-no-range', {
    labValueId: 'egfr',
    results: ['112', '104', '118'],
    ageYears: 12,
  }),
  createHistoryScene('trend-equal-values-other-unit', {
    labValueId: 'lipoprotein-a',
    results: ['70 nmol/L', '70 nmol/L', '70 nmol/L'],
  }),
  createHistoryScene('trend-negative-values', {
    labValueId: 'base-excess',
    results: ['-4.5', '-1.2', '0', '3.4', '-0.8'],
  }),
  createHistoryScene('trend-unit-differs', {
    labValueId: 'free-t4',
    results: ['1.24', '1.2', '15.4 pmol/L'],
  }),
  createHistoryScene('trend-band-steps', {
    labValueId: 'alkaline-phosphatase',
    results: ['240', '290', '210', '150', '96', '72'],
    intervalDays: 650,
    ageYears: 20,
  }),
  createHistoryScene('trend-200-points', {
    labValueId: 'tsh',
    results: DENSE_RESULTS,
    intervalDays: 21,
  }),
  {
    name: 'trend-empty-period',
    async open(app: AppDriver): Promise<void> {
      await openHistory(app, { labValueId: 'ferritin', results: ['62', '41'], intervalDays: 500 });
      await app.page.getByRole('radio', { name: app.t('trend.periods.1y') }).click();
      await app.getText(app.t('trend.emptyPeriod.title')).waitFor();
    },
  },
];
