import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAccountSnapshot, buildDraw, buildResult } from '@venula/domain/testing';
import { TextInput } from 'react-native';
import { disconnectDevice, failStorageWrites } from '../../../../test/faults';
import { fillField } from '../../../../test/fillField';
import { openTab } from '../../../../test/openTab';
import { pressButton } from '../../../../test/pressButton';
import { renderApp } from '../../../../test/renderApp';
import { createTranslate } from '../../../i18n/translate';
import { EntryNotes } from '../EntryNotes';

// Every render of a row renders its notes, so the spy counts the renders of the rows.
jest.mock('../EntryNotes', () => ({
  EntryNotes: jest.fn(jest.requireActual('../EntryNotes').EntryNotes),
}));

const HAEMOGLOBIN = buildResult({ labValueId: 'haemoglobin', value: 13, unit: 'g/dL' });

async function openEditor(results) {
  const services = await renderApp(buildAccountSnapshot({ draws: [buildDraw({ results })] }));
  await openTab('Draws');
  await fireEvent.press(screen.getByTestId('draw-row'));
  await pressButton('Edit draw');
  await screen.findByRole('button', { name: 'Add a value' });
  return services;
}

function getStoredResults(services) {
  return services.apiClient.accounts[0].snapshot.draws[0].results;
}

it('renders only the typed row on a keystroke', async () => {
  await openEditor([HAEMOGLOBIN, buildResult()]);
  await fillField('Haemoglobin', '1');
  EntryNotes.mockClear();

  await fillField('Haemoglobin', '11');

  expect(new Set(EntryNotes.mock.calls.map(([{ name }]) => name))).toEqual(
    new Set(['Haemoglobin']),
  );
});

/** Returns the labels of the fields that take the focus within the submit event of `label`. */
async function submitField(label) {
  const focusSpy = jest.spyOn(TextInput.prototype, 'focus').mockClear();
  let focusedLabels;
  await act(() => {
    screen.getByLabelText(label).props.onSubmitEditing();
    focusedLabels = focusSpy.mock.contexts.map(({ props }) => props['aria-label']);
  });
  return focusedLabels;
}

it('focuses the next row before another keystroke can arrive', async () => {
  await openEditor([HAEMOGLOBIN, buildResult()]);

  expect(await submitField('Haemoglobin')).toEqual(['Ferritin']);
});

it('focuses the row that follows a removed row', async () => {
  await openEditor([HAEMOGLOBIN, buildResult({ labValueId: 'tsh', unit: 'mIU/L' }), buildResult()]);
  await pressButton('Remove TSH');

  expect(await submitField('Haemoglobin')).toEqual(['Ferritin']);
});

it('keeps a row intact when the row above it is removed', async () => {
  const importedResult = buildResult({
    rawText: 'Ferritin 80',
    printedRange: { low: 15, high: 150, unit: 'ng/mL' },
  });
  const services = await openEditor([HAEMOGLOBIN, importedResult]);

  await pressButton('Remove Haemoglobin');
  await pressButton('Save');

  await waitFor(() => expect(getStoredResults(services)).toEqual([importedResult]));
});

it('saves a number in a chosen unit after its conversion', async () => {
  const services = await openEditor([HAEMOGLOBIN]);
  await pressButton('Unit of Haemoglobin: g/dL');
  await fireEvent.press(await screen.findByRole('radio', { name: /^g\/L/ }));
  await fillField('Haemoglobin', '114');

  await pressButton('Convert to g/dL: Haemoglobin');
  await pressButton('Save');

  await waitFor(() =>
    expect(getStoredResults(services)).toMatchObject([
      { value: 11.4, unit: 'g/dL', originalValue: 114, originalUnit: 'g/L' },
    ]),
  );
});

it('saves an implausible number only after the user confirms it', async () => {
  const services = await openEditor([HAEMOGLOBIN]);
  await fillField('Haemoglobin', '114');
  await pressButton('Save');
  await screen.findByText('Is this number right?');
  expect(getStoredResults(services)).toEqual([HAEMOGLOBIN]);

  await pressButton('Save anyway');

  await waitFor(() => expect(getStoredResults(services)).toMatchObject([{ value: 114 }]));
});

it('shows an error beside a text that is no number', async () => {
  await openEditor([HAEMOGLOBIN]);
  await fillField('Haemoglobin', '1,2,3');

  await pressButton('Save');

  expect(
    await screen.findByText(createTranslate('en')('validation.code.invalid_number')),
  ).toBeOnTheScreen();
});

it('shows a failed save and keeps the input', async () => {
  const services = await openEditor([HAEMOGLOBIN]);
  failStorageWrites(services);
  await fillField('Haemoglobin', '12,5');

  await pressButton('Save');

  expect(await screen.findByText(/went wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Haemoglobin')).toHaveDisplayValue('12,5');
});

it('asks before discarding a typed number', async () => {
  await openEditor([HAEMOGLOBIN]);
  await fillField('Haemoglobin', '12');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

async function createValueFromPicker() {
  await pressButton('Add a value');
  await fillField('Search lab values', 'Zonulin');
  await pressButton('Add “Zonulin” as a custom value');
  await screen.findByDisplayValue('Zonulin');

  await pressButton('Save');
}

it('adds a row for a custom value that is created from the picker', async () => {
  await openEditor([HAEMOGLOBIN]);

  await createValueFromPicker();

  expect(await screen.findByRole('button', { name: 'Remove Zonulin' })).toBeOnTheScreen();
});

it('saves the number of a created custom value in the edited draw', async () => {
  const services = await openEditor([HAEMOGLOBIN]);
  await createValueFromPicker();
  await fillField('Zonulin', '41');

  await pressButton('Save');

  await waitFor(() =>
    expect(getStoredResults(services)).toMatchObject([HAEMOGLOBIN, { value: 41 }]),
  );
});

it('removes the notice about marked fields once the number is corrected', async () => {
  await openEditor([HAEMOGLOBIN]);
  await fillField('Haemoglobin', '1,2,3');
  await pressButton('Save');
  await screen.findByText('Please check the marked fields.');

  await fillField('Haemoglobin', '12,3');

  await waitFor(() => expect(screen.queryByText('Please check the marked fields.')).toBeNull());
});

it('sends nothing when an unchanged draw is saved', async () => {
  const { apiClient } = await openEditor([HAEMOGLOBIN]);

  await pressButton('Save');

  await screen.findByRole('button', { name: 'Edit draw' });
  expect(apiClient.requests.filter(({ method }) => method === 'PUT')).toEqual([]);
});

it('adds the edited draw again after another device has deleted it', async () => {
  const services = await openEditor([HAEMOGLOBIN]);
  await fillField('Haemoglobin', '12');
  services.apiClient.accounts[0].snapshot.draws = [];
  await disconnectDevice(services);
  await act(() => services.connectivity.setIsConnected(true));
  await screen.findByText(/deleted on another device/);

  await pressButton('Save');

  await waitFor(() => expect(getStoredResults(services)).toMatchObject([{ value: 12 }]));
});

it('opens a new draw once it is saved', async () => {
  await renderApp(buildAccountSnapshot());
  await pressButton('Add draw');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Edit draw' })).toBeOnTheScreen();
});
