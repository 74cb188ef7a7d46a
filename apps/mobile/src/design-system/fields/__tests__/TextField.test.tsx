import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../../test/renderComponent';
import { TextField } from '../..';

it('reveals a password on request', async () => {
  await renderComponent(
    <TextField label="Password" value="" onChangeText={jest.fn()} isPassword />,
  );

  await fireEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
