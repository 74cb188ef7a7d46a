import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for the button, since sheets and dialogs open a tick after the press that asks for them. */
export async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}
