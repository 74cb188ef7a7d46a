import { fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { renderComponent } from '../../../../test/renderComponent';
import { Button, SCREEN_GAP, Sheet, TextField, useConfirm } from '../..';

const KEYBOARD_HEIGHT = 300;
const REQUEST = { title: 'Discard?', message: 'The input is lost.', confirmLabel: 'Discard' };

function UnitSheet() {
  const requestConfirmation = useConfirm();
  return (
    <Sheet isOpen onClose={jest.fn()} title="Choose a unit">
      <TextField label="Unit" value="" onChangeText={jest.fn()} />
      <Button label="Leave" onPress={() => void requestConfirmation(REQUEST)} />
    </Sheet>
  );
}

beforeEach(() => {
  useKeyboardState.mockImplementation((selectState) =>
    selectState({ isVisible: true, height: KEYBOARD_HEIGHT }),
  );
});

it('ignores the closing keyboard of the screen behind it', async () => {
  await renderComponent(<UnitSheet />);

  expect(await screen.findByTestId('sheet-content')).toHaveStyle({ paddingBottom: SCREEN_GAP });
});

it('rises above the keyboard of its own field', async () => {
  await renderComponent(<UnitSheet />);

  // `fireEvent` stops at the first handler, so the event starts above the field's own.
  await fireEvent(await screen.findByTestId('sheet-content'), 'focus');

  expect(screen.getByTestId('sheet-content')).toHaveStyle({
    paddingBottom: KEYBOARD_HEIGHT + SCREEN_GAP,
  });
});

it('is hidden from screen readers while a dialog covers it', async () => {
  await renderComponent(<UnitSheet />);

  await fireEvent.press(await screen.findByRole('button', { name: 'Leave' }));
  await screen.findByText(REQUEST.title);

  expect(screen.queryByRole('button', { name: 'Leave' })).toBeNull();
});
