import { createInMemoryServices } from '@venula/dev/stand-ins/in-memory/createInMemoryServices';
import { screen } from '@testing-library/react-native';
import { buildAccountSnapshot } from '@venula/domain/testing';
import { disconnectDevice } from '../../../../test/faults';
import { fillField } from '../../../../test/fillField';
import { pressButton } from '../../../../test/pressButton';
import { renderApp } from '../../../../test/renderApp';
import { ApiError } from '../../../ports';

const EMAIL = 'patient@example.org';
const PASSWORD = 'a long password';

async function submitSignIn() {
  await pressButton('Sign in');
  await fillField('E-mail address', EMAIL);
  await fillField('Password', PASSWORD);
  await pressButton('Sign in');
}

function refuseLogins(apiClient) {
  apiClient.stubRoute('POST /auth/login', () => {
    throw new ApiError(429, 'rate_limited');
  });
}

it('says that signing in needs a connection, and keeps the input', async () => {
  const services = await renderApp();
  await disconnectDevice(services);

  await submitSignIn();

  expect(await screen.findByText('Needs a connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(PASSWORD);
});

it('shows the attempt limit in the sign-in form', async () => {
  refuseLogins((await renderApp()).apiClient);

  await submitSignIn();

  expect(await screen.findByText(/^Too many attempts/)).toBeOnTheScreen();
});

it('returns to the sign-in screen when the sign-in after a password reset fails', async () => {
  const services = createInMemoryServices();
  const snapshot = buildAccountSnapshot();
  services.apiClient.addAccount({ password: 'forgotten password', snapshot });
  refuseLogins(services.apiClient);
  await renderApp(undefined, services);
  await pressButton('Sign in');
  await fillField('E-mail address', snapshot.profile.email);
  await pressButton('Forgot your password?');
  await pressButton('Send code');

  await fillField('Code from the e-mail', '12345678');
  await fillField('New password', PASSWORD);
  await pressButton('Save and sign in');

  expect(await screen.findByRole('button', { name: 'Forgot your password?' })).toBeOnTheScreen();
  expect(screen.getByText('Password changed')).toBeOnTheScreen();
});
