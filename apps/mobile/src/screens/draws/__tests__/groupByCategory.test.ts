import { findLabValue } from '@venula/catalogue';
import { evaluateRecord } from '@venula/domain';
import {
  buildAccountSnapshot,
  buildCustomLabValue,
  buildDraw,
  buildResult,
} from '@venula/domain/testing';
import { createLocalization } from '../../../i18n/localization';
import { groupByCategory } from '../groupByCategory';

it('follows the catalogue and puts custom values last', () => {
  const customValue = buildCustomLabValue();
  const results = [
    buildResult({ labValueId: null, customLabValueId: customValue.id }),
    ...['platelets', 'tsh', 'haemoglobin'].map((labValueId) => buildResult({ labValueId })),
  ];
  const snapshot = buildAccountSnapshot({
    draws: [buildDraw({ results })],
    customValues: [customValue],
  });
  const [{ measurements }] = evaluateRecord(snapshot, findLabValue).draws;

  const groups = groupByCategory(measurements, createLocalization('en'));

  expect(
    groups.map((group) => [group.title, group.measurements.map(({ definition }) => definition.id)]),
  ).toEqual([
    ['Blood count', ['haemoglobin', 'platelets']],
    ['Thyroid', ['tsh']],
    ['Custom values', [customValue.id]],
  ]);
});
