import { findLabValue } from '@venula/catalogue';
import { buildSummaryInput, evaluateRecord } from '@venula/domain';
import { buildAccountSnapshot, buildDraw, buildResult } from '@venula/domain/testing';

/** `results` maps a lab value id to a number in its catalogue unit, or to the fields of a result. */
function buildResults(results) {
  return Object.entries(results).map(([labValueId, fields]) =>
    buildResult({
      labValueId,
      unit: findLabValue(labValueId)?.unit ?? 'ng/mL',
      ...(typeof fields === 'number' ? { value: fields } : fields),
    }),
  );
}

/** Builds the input for a draw of 15 June 2025. `previous` are the results of 12 March 2024. */
export function buildInput(results, { previous = {}, fasting = 'unknown', ...accountFields } = {}) {
  const draw = buildDraw({ date: '2025-06-15', fasting, results: buildResults(results) });
  const previousDraw = buildDraw({ date: '2024-03-12', results: buildResults(previous) });
  const snapshot = buildAccountSnapshot({ draws: [draw, previousDraw], ...accountFields });
  return buildSummaryInput(snapshot, evaluateRecord(snapshot, findLabValue), draw.id);
}
