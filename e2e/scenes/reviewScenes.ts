import type { ImportCandidate } from '@venula/domain';
import type { AppDriver } from '../support/appDriver.ts';
import { DOUBTFUL_REPORT, openReviewOf } from '../support/doubtfulReport.ts';
import type { Scene } from './scene.ts';

async function openLineMenu(app: AppDriver): Promise<void> {
  await openReviewOf(app, DOUBTFUL_REPORT);
  await app.getButton(/8[.,]2 mg\/dl$/).click();
  await app.getButton(app.t('reviewLine.changeMatch')).waitFor();
}

export const reviewScenes: Scene[] = [
  {
    name: 'review',
    isMain: true,
    async open(app: AppDriver): Promise<void> {
      await openReviewOf(app, DOUBTFUL_REPORT);
    },
  },
  {
    name: 'review-duplicates',
    async open(app: AppDriver): Promise<void> {
      await openReviewOf(app, {
        ...DOUBTFUL_REPORT,
        candidates: DOUBTFUL_REPORT.candidates.slice(3),
      });
    },
  },
  {
    name: 'review-ambiguous-date',
    async open(app: AppDriver): Promise<void> {
      const candidates = DOUBTFUL_REPORT.candidates
        .slice(0, 1)
        .map((candidate): ImportCandidate => ({
          ...candidate,
          drawDate: '2026-03-04',
          alternativeDrawDate: '2026-04-03',
        }));
      await openReviewOf(app, { ...DOUBTFUL_REPORT, candidates, unreadPageNumbers: [2, 3] });
    },
  },
  { name: 'review-line-menu', open: openLineMenu },
  {
    name: 'review-line-editor',
    async open(app: AppDriver): Promise<void> {
      await openLineMenu(app);
      await app.pressButton(app.t('reviewLine.edit'));
      await app.getField(app.t('reviewLine.unit')).waitFor();
    },
  },
  {
    name: 'review-change-match',
    async open(app: AppDriver): Promise<void> {
      await openLineMenu(app);
      await app.pressButton(app.t('reviewLine.changeMatch'));
      await app.page.getByRole('searchbox').fill('Kreatinin');
    },
  },
  {
    name: 'review-photo',
    async open(app: AppDriver): Promise<void> {
      await openLineMenu(app);
      await app.page.getByRole('dialog').getByText(app.t('review.photo.open')).click();
      await app.pressButton(app.t('review.photo.zoomIn'));
    },
  },
];
