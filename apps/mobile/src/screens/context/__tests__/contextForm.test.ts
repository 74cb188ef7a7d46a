import { buildContextEntry } from '@venula/domain/testing';
import { contextFormSchema, createFormValues } from '../contextForm';

const medication = buildContextEntry({
  kind: 'medication',
  text: 'Metformin',
  drugCode: 'A10BA02',
});

function parseForm(changes) {
  return contextFormSchema.safeParse({ ...createFormValues(medication, 'en'), ...changes });
}

it('keeps the code of an unedited medication', () => {
  expect(parseForm({}).data.drugCode).toBe('A10BA02');
});

it.each([{ text: 'Metoprolol' }, { kind: 'diet' }])(
  'drops the code after the change %j',
  (changes) => {
    expect(parseForm(changes).data.drugCode).toBeNull();
  },
);

it('reads a weight with a decimal comma and drops the hidden text', () => {
  expect(parseForm({ kind: 'weight', numberValue: '64,5' }).data).toMatchObject({
    numberValue: 64.5,
    text: '',
  });
});

it('ignores a hidden weight that is not a number', () => {
  expect(parseForm({ numberValue: '6,4,5' }).data.numberValue).toBeNull();
});

it.each([
  [{ text: '  ' }, 'text', 'text_required'],
  [{ kind: 'weight' }, 'numberValue', 'weight_required'],
  [{ validFrom: '2024-02-01', validTo: '2024-01-31' }, 'validTo', 'end_before_start'],
])('refuses %j at the field %s', (changes, fieldName, message) => {
  expect(parseForm(changes).error.issues).toMatchObject([{ path: [fieldName], message }]);
});
