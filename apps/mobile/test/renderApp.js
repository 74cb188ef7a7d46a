import { render, screen } from '@testing-library/react-native';
import { createInMemoryServices } from '../../../dev/stand-ins/in-memory/createInMemoryServices';
import { App } from '../src/App';

/**
 * Renders the whole app on the in-memory services and returns them. With `snapshot` it starts
 * signed in to that account, and without it as a visitor.
 */
export async function renderApp(snapshot, services = createInMemoryServices(snapshot)) {
  await render(<App services={services} />);
  if (snapshot?.profile.sex) await screen.findAllByRole('tab');
  else await screen.findAllByRole('heading');
  return services;
}
