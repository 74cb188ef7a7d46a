import { expect, it } from 'vitest';
import { LONG_HEADER, parseLines } from '../../../test/parseText.ts';

async function parseDates(dateTexts, options = {}) {
  const lines = [LONG_HEADER, ...dateTexts.map((text) => `${text};TSH;2;mU/l`)];
  return (await parseLines(lines, options)).rows.map((row) => row.drawDate);
}

it.each([
  '2024-03-04',
  '2024/3/4',
  '2024-03-04T23:30:00-08:00',
  '20240304',
  '45355',
  '45355,35',
  '4.3.24',
  '04.03.2024 08:15',
  '4. März 2024',
  '4-Mar-24',
  'Monday, March 4, 2024',
  '4 de marzo de 2024',
])('reads %s as 4 March 2024', async (text) => {
  expect(await parseDates([text])).toEqual(['2024-03-04']);
});

it.each([
  ['23/11/2024', '2024-04-03'],
  ['11/23/2024', '2024-03-04'],
])('takes the order of day and month from %s', async (decisiveText, expectedDate) => {
  expect(await parseDates(['3/4/2024', decisiveText])).toEqual([expectedDate, '2024-11-23']);
});

it('offers both readings where day and month can be swapped', async () => {
  await expect(parseDates(['3/4/2024'])).rejects.toMatchObject({
    code: 'ambiguous_date_order',
    ambiguity: {
      option: 'dateOrder',
      text: '3/4/2024',
      readings: { dayFirst: '2024-04-03', monthFirst: '2024-03-04' },
    },
  });
});

it.each([[['3/4/2024', '23/11/2024', '11/23/2024']], [['03.04.2024', '11.23.2024']]])(
  'asks where the dates %j contradict each other',
  async (texts) => {
    await expect(parseDates(texts)).rejects.toMatchObject({ code: 'ambiguous_date_order' });
  },
);

it.each([
  ['dayFirst', '2024-04-03'],
  ['monthFirst', '2024-03-04'],
])('applies the choice %s', async (dateOrder, expectedDate) => {
  expect(await parseDates(['3/4/2024'], { dateOrder })).toEqual([expectedDate]);
});

it('does not ask where day and month are equal', async () => {
  expect(await parseDates(['4/4/2024'])).toEqual(['2024-04-04']);
});

it("reads WellnessFX's dates month first", async () => {
  const { rows } = await parseLines(['Draw Date,Marker Name,Value,Units', '06/02/22,TSH,2,mU/l']);

  expect(rows[0].drawDate).toBe('2022-06-02');
});
