import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildAccountSnapshot,
  buildDraw,
  buildProfile,
  buildRangeOverride,
} from '@venula/domain/testing';
import { buildDrawWith } from '../../../../test/buildDrawWith';
import { failStorageWrites } from '../../../../test/faults';
import { renderApp } from '../../../../test/renderApp';

async function openTrend(draws, fields = {}) {
  const profile = buildProfile({ pinnedLabValueIds: [draws[0].results[0].labValueId] });
  const services = await renderApp(buildAccountSnapshot({ profile, draws, ...fields }));
  await fireEvent.press(await screen.findByRole('button', { name: /^\S+, .* \d{4}$/ }));
  await screen.findByText('Measurements');
  return services;
}

it('user report 22: shows a fall when the older, higher result was entered last', async () => {
  await openTrend([
    { ...buildDrawWith('2024-05-01', { value: 20 }), createdAt: '2026-01-01T00:00:00.000Z' },
    { ...buildDrawWith('2022-05-01', { value: 40 }), createdAt: '2026-01-02T00:00:00.000Z' },
  ]);

  expect(screen.getByText('−20 since May 2022')).toBeOnTheScreen();
});

it('offers All from an empty period', async () => {
  await openTrend([buildDrawWith('2015-05-01', {})]);
  await fireEvent.press(screen.getByRole('radio', { name: '5y' }));

  await fireEvent.press(await screen.findByRole('button', { name: 'Show all' }));

  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
});

it("labels an override as the user's own range", async () => {
  await openTrend([buildDraw()], { overrides: [buildRangeOverride({ low: 30, high: 200 })] });

  expect(screen.getByText(/Your own range 30–200/)).toBeOnTheScreen();
});

it('has no band when every result is in one other unit', async () => {
  await openTrend([buildDrawWith('2024-05-01', { unit: 'pmol/L' })]);

  expect(screen.getByRole('img', { name: /^Chart with 1 point, .* to today$/ })).toBeOnTheScreen();
});

it('user report 12: neither plots nor converts Lp(a) in nmol/L beside mg/dL', async () => {
  await openTrend([
    buildDrawWith('2023-05-01', { labValueId: 'lipoprotein-a', value: 30, unit: 'mg/dL' }),
    buildDrawWith('2024-05-01', { labValueId: 'lipoprotein-a', value: 70, unit: 'nmol/L' }),
  ]);

  expect(screen.getByRole('img', { name: /^Chart with 1 point/ })).toBeOnTheScreen();
  expect(screen.getByText(/No exact conversion exists/)).toBeOnTheScreen();
});

it('user report 8: converts a haematocrit of 0.42 L/L to the same point as 42 %', async () => {
  await openTrend([
    buildDrawWith('2023-05-01', { labValueId: 'haematocrit', value: 42, unit: '%' }),
    buildDrawWith('2024-05-01', { labValueId: 'haematocrit', value: 0.42, unit: 'L/L' }),
  ]);

  await fireEvent.press(screen.getByRole('button', { name: 'Convert to %' }));

  expect(await screen.findByText('±0 since May 2023')).toBeOnTheScreen();
});

it('reports a conversion that could not be saved and offers it again', async () => {
  const services = await openTrend([buildDrawWith('2024-05-01', { value: 8, unit: 'µg/dL' })]);
  failStorageWrites(services);

  await fireEvent.press(screen.getByRole('button', { name: 'Convert to ng/mL' }));

  expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Convert to ng/mL' })).toBeOnTheScreen();
});
