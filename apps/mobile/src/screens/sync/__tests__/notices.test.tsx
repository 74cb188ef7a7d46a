import { createInMemoryServices } from '@venula/dev/stand-ins/in-memory/createInMemoryServices';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAccountSnapshot } from '@venula/domain/testing';
import { openTab } from '../../../../test/openTab';
import { pressButton } from '../../../../test/pressButton';
import { renderApp } from '../../../../test/renderApp';
import { ApiError } from '../../../ports';

/** The button of the dialog has the name of the button that opened it, and is rendered last. */
async function confirmDialog(title, buttonName) {
  await screen.findByText(title);
  await fireEvent.press(screen.getAllByRole('button', { name: buttonName }).at(-1));
}

it('removes the notice of a rejected edit once the edit is dismissed', async () => {
  const { apiClient } = await renderApp(buildAccountSnapshot());
  apiClient.stubRoute('PUT /profile', () => {
    throw new ApiError(400, 'invalid_input');
  });
  await openTab('Settings');
  await fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  await pressButton('Show what I entered');

  await pressButton('Dismiss');
  await confirmDialog('Dismiss this edit?', 'Dismiss');

  expect(await screen.findByRole('tab', { name: 'Settings' })).toBeSelected();
  expect(screen.queryByText('1 edit was not applied')).toBeNull();
});

it('reports an unreadable edit until it is discarded', async () => {
  const snapshot = buildAccountSnapshot();
  const services = createInMemoryServices(snapshot);
  const entries = services.recordStorage.getEntries(snapshot.profile.userId);
  const entryName = `queue.${crypto.randomUUID()}`;
  entries.set(entryName, 'damaged');
  await renderApp(snapshot, services);
  expect(await screen.findByText(/^1 saved edit could not be read/)).toBeOnTheScreen();

  await pressButton('Discard');
  await confirmDialog('Discard what cannot be read?', 'Discard');

  await waitFor(() => expect(entries.has(entryName)).toBe(false));
});
