import { screen, userEvent } from '@testing-library/react-native';
import { renderComponent } from '../../../../test/renderComponent';
import { Button } from '../Button';

it.each(['isBusy', 'isDisabled'])('ignores a press while %s', async (stateProp) => {
  const onPress = jest.fn();
  await renderComponent(<Button label="Save" onPress={onPress} {...{ [stateProp]: true }} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

it('sets its label in the font file of its weight', async () => {
  await renderComponent(<Button label="Save" onPress={jest.fn()} />);

  expect(screen.getByText('Save')).toHaveStyle({
    fontFamily: 'Inter_600SemiBold',
    fontSize: 16,
    lineHeight: 21,
    color: '#FFFFFF',
  });
});
