import { createInMemoryServices } from '@venula/dev/stand-ins/in-memory/createInMemoryServices';
import { screen } from '@testing-library/react-native';
import { buildAccountSnapshot } from '@venula/domain/testing';
import { pressButton } from '../../../test/pressButton';
import { renderApp } from '../../../test/renderApp';
import { NetworkError } from '../../ports';

it('loads the record on retry after the first load has failed', async () => {
  const services = createInMemoryServices(buildAccountSnapshot());
  const restoreRoute = services.apiClient.stubRoute('GET /account', () => {
    throw new NetworkError();
  });
  await renderApp(undefined, services);
  await screen.findByText('Could not load your record');

  restoreRoute();
  await pressButton('Try again');

  expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeSelected();
});

it('offers to sign in when the session has expired before the first load', async () => {
  const services = createInMemoryServices(buildAccountSnapshot());
  services.apiClient.expireSessions();

  await renderApp(undefined, services);

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
