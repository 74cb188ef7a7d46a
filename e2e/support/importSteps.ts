import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import type { FileChooser, Locator } from '@playwright/test';
import type { ImportStatus } from '@venula/domain';
import type { AppDriver } from './appDriver.ts';

type ChosenFiles = Parameters<FileChooser['setFiles']>[0];

export const WITH_CONSENT = { profile: { aiConsent: true } };

/** Reading a photo takes the real server several seconds on a busy machine. */
const EXTRACTION_TIMEOUT_MS = 70_000;

export function getSamplePath(name: string): string {
  return fileURLToPath(new URL(`../../dev/sample-reports/${name}`, import.meta.url));
}

export function createTextFile(name: string, text: string): ChosenFiles {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(text) };
}

/** Runs `openPicker` and answers the picker that it opens. */
export async function chooseFiles(
  app: AppDriver,
  files: ChosenFiles,
  openPicker: () => Promise<void>,
): Promise<void> {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), openPicker()]);
  await chooser.setFiles(files);
}

/** Answers the next upload with `fields`, in place of the server's extraction. */
export async function stubImportStatus(
  app: AppDriver,
  fields: Partial<ImportStatus>,
): Promise<void> {
  const id = randomUUID();
  const emptyReport = { candidates: [], omittedLines: [], unreadPageNumbers: [] };
  const json = { id, progress: null, failureCode: null, ...emptyReport, ...fields };
  await app.page.route('**/imports', (route) => route.fulfill({ status: 202, json: { id } }));
  await app.page.route(`**/imports/${id}`, (route) => route.fulfill({ json }));
}

export async function openAddSheet(app: AppDriver): Promise<void> {
  await app.openTab('Draws');
  await app.pressButton(app.t('addResults.title'));
  await app.page.getByRole('dialog').waitFor();
}

export async function selectEntryMethod(
  app: AppDriver,
  method: 'photo' | 'pdf' | 'previousApp',
): Promise<void> {
  await app.page
    .getByRole('dialog')
    .getByText(app.t(`addResults.${method}.title`))
    .click();
}

export async function uploadPdf(app: AppDriver, file: ChosenFiles): Promise<void> {
  await openAddSheet(app);
  await chooseFiles(app, file, () => selectEntryMethod(app, 'pdf'));
}

export async function addPhotos(app: AppDriver, files: ChosenFiles): Promise<void> {
  await openAddSheet(app);
  await selectEntryMethod(app, 'photo');
  await chooseFiles(app, files, () => app.pressButton(app.t('import.capture.pickPhotos')));
}

export async function choosePreviousAppFile(app: AppDriver, file: ChosenFiles): Promise<void> {
  await openAddSheet(app);
  await selectEntryMethod(app, 'previousApp');
  await chooseFiles(app, file, () => app.pressButton(app.t('previousApp.pick')));
}

export async function waitForReview(app: AppDriver): Promise<void> {
  await app.getText(app.t('review.title')).waitFor({ timeout: EXTRACTION_TIMEOUT_MS });
}

/** Returns the checkbox of a review line, whose label is the name and the result. */
export function getLine(app: AppDriver, label: string | RegExp): Locator {
  return app.page.getByRole('checkbox', { name: label, exact: true });
}

export async function confirmReview(app: AppDriver): Promise<void> {
  await app.pressButton(/^Confirm/);
  await app.getText(app.t('review.title')).waitFor({ state: 'hidden' });
}
