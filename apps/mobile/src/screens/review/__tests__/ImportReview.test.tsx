import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { IN_MEMORY_PASSWORD } from '@venula/dev/stand-ins/in-memory/createInMemoryServices';
import { buildImportCandidate } from '@venula/domain/testing';
import { fillField } from '../../../../test/fillField';
import { renderWithConsent, startImport, stubImportStatus } from '../../../../test/importSteps';
import { pressButton } from '../../../../test/pressButton';
import { ApiError } from '../../../ports';

async function openReview(report) {
  const services = await renderWithConsent();
  stubImportStatus(services, { candidates: [buildImportCandidate()], ...report });
  await startImport('Choose a PDF');
  await screen.findByText('Check your results');
  return services;
}

async function confirmReview({ apiClient }) {
  await pressButton(/^Confirm/);
  await screen.findByText('Import saved');
  return apiClient.accounts[0].snapshot.draws;
}

it('user report 3: lists a text result as not imported and never saves it', async () => {
  const services = await openReview({
    omittedLines: [{ rawText: 'Nitrit negativ', reason: 'text_result' }],
  });

  expect(screen.getByText('Not imported')).toBeOnTheScreen();
  expect(screen.getByText('Nitrit negativ')).toBeOnTheScreen();
  expect(await confirmReview(services)).toMatchObject([{ results: [{ labValueId: 'ferritin' }] }]);
});

it('user report 23: offers the complete rows and names the unread pages', async () => {
  await openReview({ unreadPageNumbers: [4, 5, 6] });

  expect(screen.getByText(/^Pages 4, 5, 6 could not be read/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm 1 value' })).toBeEnabled();
});

it('moves on from an ambiguous date only once one is chosen', async () => {
  const dates = { drawDate: '2025-03-04', alternativeDrawDate: '2025-04-03' };
  const services = await openReview({ candidates: [buildImportCandidate(dates)] });
  expect(screen.getByRole('button', { name: 'Confirm 1 value' })).toBeDisabled();

  await pressButton('3 April 2025');

  expect(await confirmReview(services)).toMatchObject([{ date: '2025-04-03' }]);
});

it('saves an unmatched line under the lab value that the user picks', async () => {
  const candidate = buildImportCandidate({ rawName: 'Fer', proposedLabValueId: null });
  const services = await openReview({ candidates: [candidate] });

  await pressButton('Change match: Fer');
  await fillField('Search lab values', 'ferritin');
  await pressButton(/Ferritin.*Serum/);

  expect(await confirmReview(services)).toMatchObject([{ results: [{ labValueId: 'ferritin' }] }]);
});

it('stays editable after the server has refused the draw set', async () => {
  const services = await openReview({
    candidates: [80, 81].map((value) => buildImportCandidate({ value })),
  });
  const restoreRoute = services.apiClient.stubRoute('POST /draw-sets', () => {
    throw new ApiError(429, 'rate_limited');
  });
  await pressButton('Confirm 2 values');
  await screen.findByText(/Too many attempts/);
  restoreRoute();

  await fireEvent.press(screen.getByRole('checkbox', { name: 'Ferritin, 80 ng/mL' }));

  expect(await confirmReview(services)).toMatchObject([{ results: [{ value: 81 }] }]);
});

it('deletes the picked file when the review is discarded', async () => {
  const services = await openReview();

  await pressButton('Back');
  await pressButton('Discard');

  await waitFor(() => expect(services.fileSystem.deletedFiles).toHaveLength(1), { timeout: 5000 });
});

it.each([
  ['1.200', /decimals or thousands/],
  ['9000000', /very unlikely for this value/],
])('warns about the correction %s', async (text, expectedWarning) => {
  await openReview();
  await pressButton(/^Options for Ferritin/);
  await pressButton('Edit value');

  await fillField('Value', text);
  await pressButton('Apply');

  expect((await screen.findAllByText(expectedWarning))[0]).toBeOnTheScreen();
});

it('returns to the review after an expired session is renewed', async () => {
  const services = await openReview();
  services.apiClient.expireSessions();
  await pressButton('Confirm 1 value');
  await pressButton('Sign in');

  await fillField('Password', IN_MEMORY_PASSWORD);
  await pressButton('Sign in');

  expect(await confirmReview(services)).toHaveLength(1);
});
