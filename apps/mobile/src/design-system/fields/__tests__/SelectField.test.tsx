import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { renderComponent } from '../../../../test/renderComponent';
import { selectOption } from '../../../../test/selectOption';
import { SelectField } from '../..';

const OPTIONS = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
];

function createField(value, onChange = jest.fn()) {
  return <SelectField label="Sex" options={OPTIONS} value={value} onChange={onChange} />;
}

it("reports the option chosen in the platform's picker", async () => {
  const onChange = jest.fn();
  await renderComponent(createField(null, onChange));

  await selectOption('Sex', 'male');

  expect(onChange).toHaveBeenCalledWith('male');
});

if (Platform.OS === 'android') {
  it('keeps the native index of an option after the first choice', async () => {
    await renderComponent(createField(null));
    const { items } = screen.getByLabelText('Sex').props;
    const chosenIndex = items.findIndex(({ label }) => label === 'Female');

    await screen.rerender(createField('female'));

    expect(screen.getByLabelText('Sex')).toHaveProp('selected', chosenIndex);
  });
}
