import { screen, waitFor } from '@testing-library/react-native';
import { buildAccountSnapshot } from '@venula/domain/testing';
import { disconnectDevice } from '../../../../test/faults';
import {
  listRequests,
  openAddSheet,
  renderWithConsent,
  startImport,
  stubImportStatus,
} from '../../../../test/importSteps';
import { pressButton } from '../../../../test/pressButton';
import { renderApp } from '../../../../test/renderApp';

it('asks a new user for consent without a network call', async () => {
  const services = await renderApp(buildAccountSnapshot());
  const requestsBefore = listRequests(services);

  await startImport('Choose a PDF');

  expect(await screen.findByText('What is sent')).toBeOnTheScreen();
  expect(listRequests(services)).toEqual(requestsBefore);
});

it('shows only the message and the link after a refusal', async () => {
  await renderApp(buildAccountSnapshot());
  await pressButton('Import report');
  await pressButton('Keep them off');

  await pressButton('Import report');

  expect(await screen.findByText(/Nothing has been sent/)).toBeOnTheScreen();
  expect(screen.queryByText('Turn on AI features')).toBeNull();
});

it('disables the photo and the PDF while offline', async () => {
  const services = await renderWithConsent();
  await disconnectDevice(services);

  await openAddSheet();

  const rows = await screen.findAllByRole('button', { name: /Needs a connection/, disabled: true });
  expect(rows).toHaveLength(2);
});

it('uploads the pages that remain after a retake and a removal', async () => {
  const services = await renderWithConsent();
  const uploadFiles = jest.spyOn(services.apiClient, 'uploadFiles');
  await startImport('Take a photo');
  for (const name of ['Take a photo', 'Add a page', 'Add a page']) await pressButton(name);

  await pressButton('Retake page 1');
  await pressButton('Remove page 2');
  await pressButton('Read 2 pages');

  await screen.findByText('Check your results');
  const [{ files }] = uploadFiles.mock.calls[0];
  expect(files.map(({ name }) => name)).toEqual(['page-4.jpg', 'page-3.jpg']);
});

it('offers the PDF and the system settings when the camera is denied', async () => {
  const services = await renderWithConsent();
  services.photoPicker.result = { status: 'permissionDenied' };
  await startImport('Take a photo');
  await pressButton('Take a photo');

  await pressButton('Open system settings');

  expect(services.device.hasOpenedSettings).toBe(true);
  expect(screen.getByRole('button', { name: 'Choose a PDF' })).toBeEnabled();
});

async function startEndlessExtraction() {
  const services = await renderWithConsent();
  stubImportStatus(services, { state: 'extracting', progress: { readPageCount: 1, pageCount: 3 } });
  await startImport('Choose a PDF');
  await screen.findByText('Page 2 of 3');
  return services;
}

async function startFailingImport(failureCode) {
  stubImportStatus(await renderWithConsent(), { state: 'failed', failureCode });
  await startImport('Choose a PDF');
}

it('deletes a cancelled import', async () => {
  const services = await startEndlessExtraction();

  await pressButton('Cancel');

  await waitFor(() => expect(listRequests(services)).toContain('DELETE imports'));
});

it('keeps the screen awake only during the extraction', async () => {
  const { device } = await startEndlessExtraction();
  expect(device.isKeptAwake).toBe(true);

  await pressButton('Cancel');

  await waitFor(() => expect(device.isKeptAwake).toBe(false));
});

it('names the cause of a failure', async () => {
  await startFailingImport('password_protected');

  expect(await screen.findByText(/protected by a password/)).toBeOnTheScreen();
});

it('leads from a failure to manual entry', async () => {
  await startFailingImport('extraction_timeout');
  await screen.findByText('Could not read the report');

  await pressButton('Enter manually');

  expect(await screen.findByText('New draw')).toBeOnTheScreen();
});

it('reads an ambiguous date in the order that the user chooses', async () => {
  const services = await renderApp(buildAccountSnapshot());
  const text = 'Date,Test,Value,Unit\n3/4/2024,Ferritin,80,ng/mL\n5/6/2024,Ferritin,90,ng/mL';
  services.fileSystem.document = { name: 'values.csv', text };
  await startImport('Import from previous app');
  await pressButton('Choose a file');

  await pressButton('4 March 2024');

  expect(await screen.findByRole('heading', { name: '6 May 2024' })).toBeOnTheScreen();
});

it('refuses an oversized file from a previous app and deletes its copy', async () => {
  const services = await renderApp(buildAccountSnapshot());
  services.fileSystem.document = { name: 'values.csv', text: '', sizeBytes: 21 * 1024 * 1024 };
  await startImport('Import from previous app');

  await pressButton('Choose a file');

  expect(await screen.findByText(/larger than 20 MB/)).toBeOnTheScreen();
  expect(services.fileSystem.deletedFiles).toMatchObject([{ name: 'values.csv' }]);
});
