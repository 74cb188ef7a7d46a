import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../../test/renderComponent';
import { selectOption } from '../../../../test/selectOption';
import { NumberField, SelectField, TextField } from '../..';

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

it('reveals a password on request', async () => {
  await renderComponent(
    <TextField label="Password" value="" onChangeText={jest.fn()} isPassword />,
  );

  await fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

it("reports the option chosen in the platform's picker", async () => {
  const onChange = jest.fn();
  const options = [
    { value: 'female', label: 'Female' },
    { value: 'male', label: 'Male' },
  ];
  await renderComponent(
    <SelectField label="Sex" options={options} value={null} onChange={onChange} />,
  );

  await selectOption('Sex', 'male');

  expect(onChange).toHaveBeenCalledWith('male');
});
