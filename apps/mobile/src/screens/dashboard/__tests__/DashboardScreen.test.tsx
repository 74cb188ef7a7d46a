import { fireEvent, screen } from '@testing-library/react-native';
import { buildAccountSnapshot, buildDraw } from '@venula/domain/testing';
import { buildDrawWith } from '../../../../test/buildDrawWith';
import { disconnectDevice } from '../../../../test/faults';
import { fillField } from '../../../../test/fillField';
import { renderApp } from '../../../../test/renderApp';

const HIGH_TSH = { labValueId: 'tsh', value: 9, unit: 'mIU/L' };

function renderDraws(...draws) {
  return renderApp(buildAccountSnapshot({ draws }));
}

it('counts a result without a verdict apart', async () => {
  await renderDraws(buildDrawWith('2025-06-15', {}, { ...HIGH_TSH, unit: 'mg' }));

  expect(await screen.findByText('1 of 2 in range')).toBeVisible();
  expect(screen.getByText('1 not assessed')).toBeVisible();
});

it('caps the verdict chips and counts the rest', async () => {
  await renderDraws(buildDrawWith('2025-06-15', ...Array(8).fill(HIGH_TSH)));

  expect(await screen.findAllByRole('button', { name: 'TSH · High' })).toHaveLength(6);
  expect(screen.getByRole('button', { name: '+2 more' })).toBeVisible();
});

it('lists a value that was out of range in an earlier draw and was not repeated', async () => {
  await renderDraws(buildDrawWith('2024-03-01', HIGH_TSH), buildDrawWith('2025-06-15', {}));

  expect(
    await screen.findByRole('button', { name: 'TSH, 9 mIU/L, High, 1 Mar 2024' }),
  ).toBeVisible();
});

it('disables Summarise while offline', async () => {
  const services = await renderDraws(buildDraw());
  await screen.findByText('Latest draw');

  await disconnectDevice(services);

  expect(await screen.findByText('Needs a connection')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Summarise' })).toBeDisabled();
});

it('asks for AI consent before a summary', async () => {
  await renderDraws(buildDraw());

  await fireEvent.press(await screen.findByRole('button', { name: 'Summarise' }));

  expect(await screen.findByText('AI features are off')).toBeOnTheScreen();
});

it('does not find a catalogue value that was never measured', async () => {
  await renderDraws(buildDraw());
  await fireEvent.press(await screen.findByRole('button', { name: /All values/ }));

  await fillField('Search your values', 'sodium');

  expect(await screen.findByText('No matching value')).toBeOnTheScreen();
});
