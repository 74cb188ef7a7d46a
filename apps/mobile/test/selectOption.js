import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Chooses `value` in the select field named `label`: in a sheet on iOS, in a dialog on Android. */
export async function selectOption(label, value) {
  if (Platform.OS === 'android') {
    await fireEvent(screen.getByLabelText(label), 'valueChange', value);
    return;
  }
  await fireEvent.press(screen.getByRole('button', { name: label }));
  await fireEvent(await screen.findByTestId('option-picker'), 'valueChange', value);
  await fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}
