import type { AppDriver } from '../support/appDriver.ts';
import {
  addPhotos,
  choosePreviousAppFile,
  createTextFile,
  getSamplePath,
  openAddSheet,
  selectEntryMethod,
  stubImportStatus,
  uploadPdf,
  WITH_CONSENT,
} from '../support/importSteps.ts';
import type { Scene } from './scene.ts';

const PHOTO = getSamplePath('de-final-report-photo.jpg');

export const importScenes: Scene[] = [
  {
    name: 'import-add-sheet',
    isMain: true,
    async open(app: AppDriver): Promise<void> {
      await app.openWithDemoRecord();
      await openAddSheet(app);
    },
  },
  {
    name: 'import-consent',
    isMain: true,
    async open(app: AppDriver): Promise<void> {
      await app.openSignedIn();
      await app.pressButton(app.t('addResults.reportTitle'));
      await app.getButton(app.t('consent.turnOn')).waitFor();
    },
  },
  {
    name: 'import-camera',
    async open(app: AppDriver): Promise<void> {
      await app.openSignedIn(WITH_CONSENT);
      await openAddSheet(app);
      await selectEntryMethod(app, 'photo');
      await app.getText(app.t('import.capture.photoTitle')).waitFor();
    },
  },
  {
    name: 'import-camera-denied',
    async open(app: AppDriver): Promise<void> {
      await app.openSignedIn(WITH_CONSENT);
      // Chromium denies every permission that the list omits.
      await app.page.context().grantPermissions([]);
      await openAddSheet(app);
      await selectEntryMethod(app, 'photo');
      await app.pressButton(app.t('import.capture.takePhoto'));
      await app.getText(app.t('import.capture.deniedTitle')).waitFor();
    },
  },
  {
    name: 'import-pages',
    isMain: true,
    async open(app: AppDriver): Promise<void> {
      await app.openSignedIn(WITH_CONSENT);
      await addPhotos(app, [PHOTO, PHOTO]);
      await app.getButton(app.t('import.capture.read', { count: 2 })).waitFor();
    },
  },
  {
    name: 'import-progress',
    isMain: true,
    async open(app: AppDriver): Promise<void> {
      // The real extraction ends too soon for a picture.
      await stubImportStatus(app, {
        state: 'extracting',
        progress: { readPageCount: 1, pageCount: 3 },
      });
      await app.openSignedIn(WITH_CONSENT);
      await uploadPdf(app, getSamplePath('en-uk-surgery-record.pdf'));
      await app.getText(app.t('import.progress.page', { page: 2, total: 3 })).waitFor();
    },
  },
  {
    name: 'import-failed',
    async open(app: AppDriver): Promise<void> {
      await app.openSignedIn(WITH_CONSENT);
      await uploadPdf(app, createTextFile('report.pdf', 'This is not a PDF.'));
      await app.getText(app.t('import.failed.title')).waitFor();
    },
  },
  {
    name: 'import-previous-app',
    async open(app: AppDriver): Promise<void> {
      await app.openSignedIn();
      await openAddSheet(app);
      await selectEntryMethod(app, 'previousApp');
      await app.getButton(app.t('previousApp.pick')).waitFor();
    },
  },
  {
    name: 'import-date-question',
    async open(app: AppDriver): Promise<void> {
      await app.openSignedIn();
      const csv = 'Date,Test,Value,Unit\n3/4/2024,Ferritin,80,ng/mL';
      await choosePreviousAppFile(app, createTextFile('values.csv', csv));
      await app.getText(app.t('previousApp.question')).waitFor();
    },
  },
];
