import { screen, waitFor } from '@testing-library/react-native';
import { buildAccountSnapshot, buildProfile } from '@venula/domain/testing';
import { ScrollView } from 'react-native';
import { openTab } from '../../../test/openTab';
import { renderApp } from '../../../test/renderApp';

it('shows no tabs to a visitor', async () => {
  await renderApp();

  expect(screen.queryByRole('tab')).toBeNull();
});

it('opens on the dashboard for a patient', async () => {
  await renderApp(buildAccountSnapshot());

  expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected();
});

it('selects the pressed tab', async () => {
  await renderApp(buildAccountSnapshot());

  await openTab('Context');

  expect(screen.getByRole('tab', { name: 'Context' })).toBeSelected();
});

it('scrolls the open tab to its top when it is pressed again', async () => {
  await renderApp(buildAccountSnapshot());

  await openTab('Dashboard');

  await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0 }));
});

it("uses the profile's language", async () => {
  await renderApp(buildAccountSnapshot({ profile: buildProfile({ language: 'de' }) }));

  expect(await screen.findByRole('tab', { name: 'Einstellungen' })).toBeOnTheScreen();
});

it('shows no tabs until the profile is set up', async () => {
  await renderApp(buildAccountSnapshot({ profile: buildProfile({ sex: null, birthDate: null }) }));

  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());

  expect(screen.queryByRole('tab')).toBeNull();
});
