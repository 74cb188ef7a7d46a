import { act, fireEvent, screen } from '@testing-library/react-native';

/** The tab navigator updates its state once more, on a 32 ms timer, after a change of tab. */
const TRANSITION_DELAY_MS = 80;

export async function openTab(name) {
  await fireEvent.press(screen.getByRole('tab', { name }));
  await act(() => new Promise((resolve) => setTimeout(resolve, TRANSITION_DELAY_MS)));
}
