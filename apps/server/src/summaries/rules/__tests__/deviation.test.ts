import { expect, it } from 'vitest';
import { buildInput } from '../../../../test/summaryInputs.ts';
import { getMagnitude, getTrend, isCritical } from '../deviation.ts';

function buildValue(labValueId, fields, previous = {}) {
  return buildInput({ [labValueId]: fields }, { previous }).values[0];
}

it.each([
  ['tsh', 4.5, 'slight'],
  ['tsh', 6, 'moderate'],
  ['tsh', 12, 'far'],
  ['ferritin', 4, 'far'],
  ['sodium', 134, 'slight'],
  ['sodium', 129, 'far'],
])('rates %s %d as %s', (labValueId, value, magnitude) => {
  expect(getMagnitude(buildValue(labValueId, value))).toBe(magnitude);
});

it('never rates a limit as slight', () => {
  expect(getMagnitude(buildValue('tsh', { value: 4.3, comparator: '>' }))).toBe('moderate');
});

it('never rates a critical result as slight', () => {
  expect(getMagnitude(buildValue('troponin-t', 15))).toBe('moderate');
});

it.each([
  [3, 'rose'],
  [5, 'rose'],
  [5.9, 'stayed'],
  [9, 'approached'],
  [0.1, 'rose'],
])('calls the trend from TSH %d to 6 "%s"', (previousValue, trend) => {
  expect(getTrend(buildValue('tsh', 6, { tsh: previousValue }))).toBe(trend);
});

it.each([
  [2.7, true],
  [3.3, false],
  [5.4, false],
  [6.3, true],
])('judges whether potassium %d is critical: %s', (value, expected) => {
  expect(isCritical(buildValue('potassium', value))).toBe(expected);
});

it('does not apply a critical range to a result in another unit', () => {
  expect(isCritical(buildValue('glucose', { value: 5.1, unit: 'mmol/L' }))).toBe(false);
});
