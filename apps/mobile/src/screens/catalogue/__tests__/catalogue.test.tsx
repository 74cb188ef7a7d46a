import { screen } from '@testing-library/react-native';
import {
  buildAccountSnapshot,
  buildCustomLabValue,
  buildDraw,
  buildRangeOverride,
  buildResult,
} from '@venula/domain/testing';
import { failStorageWrites } from '../../../../test/faults';
import { fillField } from '../../../../test/fillField';
import { openTab } from '../../../../test/openTab';
import { pressButton } from '../../../../test/pressButton';
import { renderApp } from '../../../../test/renderApp';

async function openSearchResult(fields, query, rowName) {
  const services = await renderApp(buildAccountSnapshot(fields));
  await openTab('Catalogue');
  await fillField('Search 271 lab values', query);
  await pressButton(rowName);
  return services;
}

function openFerritin(fields) {
  return openSearchResult(fields, 'ferritin', /^Ferritin, /);
}

it('says why a value has no range for the user', async () => {
  await openSearchResult({}, 'PSA', /\(PSA\), Serum/);

  expect(await screen.findByText(/no range for your sex/)).toBeOnTheScreen();
});

it('shows the paediatric rules of a long table once it is expanded', async () => {
  await openFerritin();
  expect(screen.queryByText('Under 15 days')).toBeNull();

  await pressButton(/^Show all \d+ ranges$/);

  expect(screen.getByText('Under 15 days')).toBeOnTheScreen();
});

it('restores the default range after a confirmation', async () => {
  await openFerritin({ overrides: [buildRangeOverride()] });

  await pressButton('Restore default');
  await screen.findByText('Restore the default range?');
  await pressButton('Restore default');

  expect(await screen.findByText('Your range')).toBeOnTheScreen();
});

it('keeps the typed bound when saving an override fails', async () => {
  const services = await openFerritin();
  await pressButton('Override range');
  await fillField('Lower limit', '33');
  failStorageWrites(services);

  await pressButton('Save');

  expect(await screen.findByText('Something went wrong. Try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Lower limit')).toHaveDisplayValue('33');
});

it('fixes the unit of a custom value that has results', async () => {
  const customValue = buildCustomLabValue();
  const results = [buildResult({ labValueId: null, customLabValueId: customValue.id })];

  await openSearchResult(
    { customValues: [customValue], draws: [buildDraw({ results })] },
    'zonulin',
    /^Zonulin, /,
  );

  expect(await screen.findByLabelText('Unit')).toHaveProp('readOnly', true);
});
