import { act, screen, waitFor } from '@testing-library/react-native';
import {
  buildAccountSnapshot,
  buildCustomLabValue,
  buildDraw,
  buildRangeOverride,
  buildResult,
} from '@venula/domain/testing';
import { disconnectDevice, failStorageWrites } from '../../../../test/faults';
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

it('bases an override on the revision that was shown when its sheet opened', async () => {
  const override = buildRangeOverride({ labValueId: 'ferritin', low: 20, high: 200 });
  const services = await openFerritin({ overrides: [override] });
  await pressButton('Edit your range');
  await fillField('Lower limit', '33');
  const otherRevision = { ...override, high: 250, revisionId: crypto.randomUUID() };
  services.apiClient.accounts[0].snapshot.overrides = [otherRevision];
  await disconnectDevice(services);
  await act(() => services.connectivity.setIsConnected(true));
  await screen.findByText('250', { includeHiddenElements: true });

  await pressButton('Save');

  await waitFor(() =>
    expect(services.apiClient.requests.find(({ method }) => method === 'PUT')?.body).toMatchObject({
      baseRevisionId: override.revisionId,
    }),
  );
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
