import { fireEvent, screen } from '@testing-library/react-native';
import { describeIssue, emailSchema, newPasswordSchema } from '@venula/domain';
import { z } from 'zod';
import { renderComponent } from '../../../../test/renderComponent';
import { Button, FormNumberField, numberTextSchema, quantityTextSchema, useZodForm } from '../..';

function TestForm({ schema, onSubmit }) {
  const { control, handleSubmit } = useZodForm(schema, { field: '' });
  return (
    <>
      <FormNumberField control={control} name="field" label="Field" />
      <Button label="Save" onPress={handleSubmit(({ field }) => onSubmit(field))} />
    </>
  );
}

async function submitText(schema, text, language = 'en') {
  const onSubmit = jest.fn();
  await renderComponent(<TestForm schema={schema} onSubmit={onSubmit} />, { language });
  await fireEvent.changeText(screen.getByLabelText('Field'), text);
  await fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  return onSubmit;
}

it.each([
  ['', emailSchema, 'Fill in this field.'],
  ['a@', emailSchema, 'Enter a valid e-mail address.'],
  ['short', newPasswordSchema, 'Use at least 10 characters.'],
  ['1,2,3', numberTextSchema, 'Enter a number, such as 4.5.'],
  ['<', quantityTextSchema, 'Enter a number, such as 4.5.'],
  ['701', numberTextSchema.pipe(z.number().max(700)), 'The limit is 700.'],
])('words the error for "%s"', async (text, field, expected) => {
  await submitText(z.object({ field }), text);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it("words a domain rule's code in the app's language", async () => {
  const schema = z
    .object({ field: z.string() })
    .refine(() => false, describeIssue('weight_required', 'field'));

  await submitText(schema, '', 'de');

  expect(await screen.findByText('Geben Sie Ihr Gewicht ein.')).toBeOnTheScreen();
});

it.each([
  ['4,5', numberTextSchema, 4.5],
  [' ', numberTextSchema, null],
  ['≤0.01', quantityTextSchema, { value: 0.01, comparator: '<=' }],
])('submits the number in "%s"', async (text, field, expected) => {
  const onSubmit = await submitText(z.object({ field }), text);

  expect(onSubmit).toHaveBeenCalledWith(expected);
});
