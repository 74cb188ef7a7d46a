import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getLocalDate } from '@venula/domain';
import { buildAccountSnapshot, buildContextEntry } from '@venula/domain/testing';
import { disconnectDevice } from '../../../../test/faults';
import { fillField } from '../../../../test/fillField';
import { openTab } from '../../../../test/openTab';
import { pressButton } from '../../../../test/pressButton';
import { renderApp } from '../../../../test/renderApp';
import { selectOption } from '../../../../test/selectOption';

async function openContext(contextEntries = []) {
  const services = await renderApp(buildAccountSnapshot({ contextEntries }));
  await openTab('Context');
  return services;
}

async function expectStoredEntries({ apiClient }, expectedEntries) {
  await waitFor(() =>
    expect(apiClient.accounts[0].snapshot.contextEntries).toMatchObject(expectedEntries),
  );
}

it('filters the entries by kind', async () => {
  await openContext([
    buildContextEntry(),
    buildContextEntry({ kind: 'activity', text: 'Running' }),
  ]);

  await fireEvent.press(screen.getByRole('radio', { name: 'Activity' }));

  expect(screen.getByText('Running')).toBeOnTheScreen();
  expect(screen.queryByText('Vegetarian')).toBeNull();
});

it('saves a weight typed with a decimal comma', async () => {
  const services = await openContext();
  await pressButton('Add an entry');

  await selectOption('Kind', 'weight');
  await fillField('Your weight', '64,5');
  await pressButton('Save');

  await expectStoredEntries(services, [{ kind: 'weight', numberValue: 64.5 }]);
});

it('accepts a medication as free text while offline', async () => {
  const services = await openContext();
  await disconnectDevice(services);
  await pressButton('Add an entry');

  await fillField('Medicine or supplement', 'Herbal drops');
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: /^Herbal drops, Medication/ }),
  ).toBeOnTheScreen();
});

it('ends an entry today', async () => {
  const services = await openContext([buildContextEntry()]);
  await pressButton(/^Vegetarian, /);

  await pressButton('End today');

  await expectStoredEntries(services, [{ validTo: getLocalDate(new Date()) }]);
});

it('deletes an entry after a confirmation', async () => {
  const services = await openContext([buildContextEntry()]);
  await pressButton(/^Vegetarian, /);

  await pressButton('Delete entry');
  await pressButton('Delete');

  await expectStoredEntries(services, []);
});
