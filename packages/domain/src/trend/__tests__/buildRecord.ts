import {
  buildDraw,
  buildLabValueDefinition,
  buildProfile,
  buildResult,
} from '../../../test/builders.ts';
import { evaluateRecord } from '../../record/evaluateRecord.ts';

const CONVERSIONS = [{ unit: 'pmol/L', factor: 0.5 }];

/** Each row is a draw: its date, then the fields of each result. Every range is 15 to 150 ng/mL. */
export function buildRecord(...rows) {
  const draws = rows.map(([date, ...resultFields]) =>
    buildDraw({ date, results: resultFields.map(buildResult) }),
  );
  return evaluateRecord({ profile: buildProfile(), draws, customValues: [], overrides: [] }, (id) =>
    buildLabValueDefinition({ id, conversions: CONVERSIONS }),
  );
}

/** Builds one draw a year, with one result each. */
export function buildHistory(...resultFields) {
  const rows = resultFields.map((fields, index) => [`${2020 + index}-06-15`, fields]);
  return buildRecord(...rows).histories.get('ferritin');
}
