import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { renderComponent } from '../../../../test/renderComponent';
import { Button, useConfirm } from '../..';

const REQUEST = { title: 'Delete the draw?', message: 'This is final.', confirmLabel: 'Delete' };

function DeleteButton({ onAnswer }) {
  const requestConfirmation = useConfirm();
  return <Button label="Open" onPress={() => void requestConfirmation(REQUEST).then(onAnswer)} />;
}

async function openDialog() {
  const onAnswer = jest.fn();
  await renderComponent(<DeleteButton onAnswer={onAnswer} />);
  await fireEvent.press(screen.getByRole('button', { name: 'Open' }));
  await screen.findByText(REQUEST.title);
  return onAnswer;
}

it.each([
  ['Delete', true],
  ['Cancel', false],
  ['Close', false],
])('resolves the button %s to %s', async (name, expected) => {
  const onAnswer = await openDialog();

  await fireEvent.press(screen.getByRole('button', { name }));

  expect(onAnswer).toHaveBeenCalledWith(expected);
});

it('hides the screen behind it from screen readers', async () => {
  await openDialog();

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

if (Platform.OS === 'android') {
  it("resolves Android's back button to false", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const onAnswer = await openDialog();
    const [, handleBackPress] = addListener.mock.lastCall;

    await act(() => handleBackPress());

    expect(onAnswer).toHaveBeenCalledWith(false);
  });
}
