import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../../test/renderComponent';
import { NumberField } from '../..';

it.each([
  ['0,5', 'Less than', '<0,5'],
  ['<0,5', 'Less than', '0,5'],
  ['<0,5', 'At least', '≥0,5'],
  ['<2', 'Negative number', '<-2'],
  ['-2', 'Negative number', '2'],
])('turns "%s" with the key "%s" into "%s"', async (value, name, expected) => {
  const onChangeText = jest.fn();
  await renderComponent(
    <NumberField
      label="Value"
      value={value}
      onChangeText={onChangeText}
      hasComparatorKeys
      hasMinusKey
    />,
  );

  await fireEvent.press(screen.getByRole('checkbox', { name }));

  expect(onChangeText).toHaveBeenCalledWith(expected);
});
