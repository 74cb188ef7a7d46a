import { drawSetSchema, type ExtractedReport, type ImportCandidate } from '@venula/domain';
import { buildDraw, buildImportCandidate, buildResult } from '@venula/domain/testing';
import type { AppDriver } from './appDriver.ts';
import {
  addPhotos,
  getSamplePath,
  stubImportStatus,
  waitForReview,
  WITH_CONSENT,
} from './importSteps.ts';
import type { TestAccount } from './testAccount.ts';

const STORED_DATE = '2026-04-06';

function buildLine(rawText: string, fields: Partial<ImportCandidate>): ImportCandidate {
  const rawName = rawText.split(' ')[0];
  return buildImportCandidate({
    drawDate: '2026-11-18',
    rawName,
    rawText,
    ...fields,
  }) as ImportCandidate;
}

/** Has every kind of doubt that the review resolves. No sample report has them all. */
export const DOUBTFUL_REPORT: ExtractedReport = {
  candidates: [
    buildLine('Hämoglobin  11,4 -  g/dl  12,0-16,0', {
      proposedLabValueId: 'haemoglobin',
      value: 11.4,
      unit: 'g/dl',
    }),
    buildLine('Kreatinin  8,2  mg/dl  0,50-0,90', {
      proposedLabValueId: 'creatinine',
      value: 8.2,
      unit: 'mg/dl',
      warnings: [{ code: 'far_from_printed_range' }],
    }),
    buildLine('Zonulin  41  ng/ml  < 48', {
      proposedLabValueId: null,
      value: 41,
      unit: 'ng/ml',
      printedRange: { low: null, high: 48, unit: 'ng/ml' },
    }),
    buildLine('TSH basal  3,90  mU/l  0,27-4,20', {
      drawDate: STORED_DATE,
      proposedLabValueId: 'tsh',
      value: 3.9,
      unit: 'mU/l',
    }),
    buildLine('Ferritin  41  ng/ml  15-150', { drawDate: STORED_DATE, value: 41, unit: 'ng/ml' }),
    buildLine('Vit.D  75  nmol/l  75-250', {
      drawDate: STORED_DATE,
      proposedLabValueId: 'vitamin-d',
      value: 75,
      unit: 'nmol/l',
      warnings: [{ code: 'uncertain_match' }],
    }),
  ],
  omittedLines: [{ rawText: 'Nitrit  negativ', reason: 'text_result' }],
  unreadPageNumbers: [],
};

/** Opens the review of a photo, with `report` in place of what the server would read from it. */
export async function openReviewOf(app: AppDriver, report: ExtractedReport): Promise<TestAccount> {
  await stubImportStatus(app, { state: 'review', ...report });
  const results = [
    buildResult({ labValueId: 'tsh', value: 3.9, unit: 'mIU/L' }),
    buildResult({ value: 4.1 }),
  ];
  const drawSet = drawSetSchema.parse({ draws: [buildDraw({ date: STORED_DATE, results })] });
  const account = await app.openSignedIn({ ...WITH_CONSENT, drawSet });
  await addPhotos(app, getSamplePath('de-final-report-photo.jpg'));
  await app.pressButton(app.t('import.capture.read', { count: 1 }));
  await waitForReview(app);
  return account;
}
