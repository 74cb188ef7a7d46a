import { createDrawFormSchema, createFormValues } from '../drawForm';

const TODAY = '2027-01-10';

function findErrors(fields) {
  const schema = createDrawFormSchema({ today: TODAY, birthDate: '1985-03-10' });
  const { error } = schema.safeParse({ ...createFormValues(null, TODAY, 'en'), ...fields });
  return error?.issues ?? [];
}

it('accepts a new draw, which is dated today', () => {
  expect(findErrors({})).toEqual([]);
});

it.each([
  ['2027-01-11', 'date_in_future'],
  ['1985-03-09', 'date_before_birth'],
])('refuses the date %s with %s', (date, message) => {
  expect(findErrors({ date })).toMatchObject([{ path: ['date'], message }]);
});

it('refuses a reason of more than 200 characters', () => {
  expect(findErrors({ reason: 'x'.repeat(201) })).toMatchObject([{ path: ['reason'] }]);
});
