import { fireEvent, screen } from '@testing-library/react-native';

export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
