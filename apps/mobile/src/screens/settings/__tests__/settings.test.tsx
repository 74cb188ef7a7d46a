import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAccountSnapshot, buildDraw, buildProfile } from '@venula/domain/testing';
import { disconnectDevice } from '../../../../test/faults';
import { fillField } from '../../../../test/fillField';
import { openTab } from '../../../../test/openTab';
import { pressButton } from '../../../../test/pressButton';
import { renderApp } from '../../../../test/renderApp';
import { selectOption } from '../../../../test/selectOption';

async function openSettings({ profile = {}, draws = [], tabName = 'Settings' } = {}) {
  const services = await renderApp(buildAccountSnapshot({ profile: buildProfile(profile), draws }));
  await openTab(tabName);
  return services;
}

function getStoredProfile({ apiClient }) {
  return apiClient.accounts[0].snapshot.profile;
}

async function toggleAiFeatures() {
  await fireEvent.press(screen.getByRole('switch', { name: 'AI features' }));
}

it('grants AI consent only after the consent text is accepted', async () => {
  const services = await openSettings({ profile: { aiConsent: false } });

  await toggleAiFeatures();
  expect(await screen.findByText('What is sent')).toBeOnTheScreen();
  expect(getStoredProfile(services).aiConsent).toBe(false);
  await pressButton('Turn on AI features');

  expect(
    await screen.findByRole('switch', { name: 'AI features', checked: true }),
  ).toBeOnTheScreen();
  expect(getStoredProfile(services).aiConsent).toBe(true);
});

it('turns AI features off while offline', async () => {
  await disconnectDevice(await openSettings({ profile: { aiConsent: true } }));

  await toggleAiFeatures();

  expect(
    await screen.findByRole('switch', { name: 'AI features', checked: false }),
  ).toBeOnTheScreen();
});

it('counts the pending edits before signing out', async () => {
  await disconnectDevice(await openSettings());
  await fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  await screen.findByText('Offline · 1 edit waiting to be sent');

  await pressButton('Sign out');

  expect(await screen.findByText(/^1 edit has not reached your account/)).toBeOnTheScreen();
});

it('refuses a birth date after the first draw', async () => {
  await openSettings({
    draws: [buildDraw({ date: '2020-05-01' }), buildDraw({ date: '2024-05-01' })],
  });
  await pressButton(/^Profile/);

  await fillField('Birth date', '2021-01-01');
  await pressButton('Save');

  expect(
    await screen.findByText('The birth date is after your first blood draw.'),
  ).toBeOnTheScreen();
});

it('sends only the profile field that was corrected', async () => {
  const { apiClient } = await openSettings({ profile: { sex: 'female' } });
  await pressButton(/^Profile/);

  await selectOption('Biological sex', 'male');
  await pressButton('Save');

  await waitFor(() =>
    expect(apiClient.requests.find(({ method }) => method === 'PUT').body).toEqual({
      sex: 'male',
      revisionId: expect.any(String),
    }),
  );
});

it("enables deletion only for the word in the user's language", async () => {
  await openSettings({ profile: { language: 'de' }, tabName: 'Einstellungen' });
  await pressButton('Konto löschen');
  const field = await screen.findByLabelText('Geben Sie zur Bestätigung LÖSCHEN ein');

  await fireEvent.changeText(field, 'DELETE');
  expect(screen.getByRole('button', { name: 'Konto endgültig löschen' })).toBeDisabled();
  await fireEvent.changeText(field, 'Löschen ');

  expect(screen.getByRole('button', { name: 'Konto endgültig löschen' })).toBeEnabled();
});

it('disables deletion while offline', async () => {
  await disconnectDevice(await openSettings());
  await pressButton('Delete account');

  await fillField('Type DELETE to confirm', 'DELETE');

  expect(screen.getByRole('button', { name: 'Delete account for good' })).toBeDisabled();
  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
});
