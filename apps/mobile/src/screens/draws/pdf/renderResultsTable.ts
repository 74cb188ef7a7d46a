import {
  areUnitsEquivalent,
  formatRange,
  formatResultValue,
  type EvaluatedDraw,
  type EvaluatedRecord,
  type Measurement,
  type Verdict,
} from '@venula/domain';
import {
  appendUnit,
  describeOriginal,
  formatUnitSuffix,
} from '../../../components/measurementText';
import type { Localization } from '../../../i18n';
import { describePrintedRange } from '../describePrintedRange';
import { groupByCategory, type MeasurementGroup } from '../groupByCategory';
import { renderHtml, type Markup } from './html';

const MAX_PREVIOUS_RESULT_COUNT = 2;

/** They keep the verdicts apart on a black-and-white printout. */
const VERDICT_SYMBOLS: Record<Verdict, string> = {
  low: '▼',
  in_range: '✓',
  high: '▲',
  no_range: '○',
  indeterminate: '?',
  unit_differs: '≠',
};

export interface TableInputs {
  record: EvaluatedRecord;
  getName: (labValueId: string) => string;
  localization: Localization;
}

export function renderVerdict(verdict: Verdict, label: string): Markup {
  return renderHtml`<span class="verdict ${verdict}">${VERDICT_SYMBOLS[verdict]}&nbsp;${label}</span>`;
}

function renderNote(text: string | null): Markup | null {
  return text === null ? null : renderHtml`<div class="note">${text}</div>`;
}

/** Names the unit, or its absence, unless it is `currentUnit`, which the row states already. */
function formatPreviousResult(
  { result, definition }: Measurement,
  currentUnit: string,
  { t, language }: Localization,
): string {
  const valueText = formatResultValue(result, definition, language);
  if (areUnitsEquivalent(result.unit, currentUnit)) return valueText;
  if (formatUnitSuffix(result.unit) === '') return `${valueText} (${t('common.noUnit')})`;
  return appendUnit(valueText, result.unit);
}

function renderPreviousResults(measurement: Measurement, inputs: TableInputs): Markup[] {
  const { localization } = inputs;
  const history = inputs.record.histories.get(measurement.definition.id) ?? [];
  return history
    .slice(0, history.indexOf(measurement))
    .filter(({ draw }) => draw !== measurement.draw)
    .slice(-MAX_PREVIOUS_RESULT_COUNT)
    .reverse()
    .map((previous) => {
      const quantity = formatPreviousResult(previous, measurement.result.unit, localization);
      const date = localization.formatDate(previous.draw.date, 'medium');
      return renderHtml`<div class="previous">
        <span>${quantity}</span><span class="note">${date}</span>
      </div>`;
    });
}

function renderResult(measurement: Measurement, inputs: TableInputs): Markup {
  const { localization, getName } = inputs;
  const { t, language } = localization;
  const { result, definition, verdict, range } = measurement;
  const printedRange = describePrintedRange(measurement, localization);
  const isOwnRange = range !== null && range.origin !== 'catalogue';
  return renderHtml`
    <tr class="result ${verdict}">
      <th scope="row">${getName(definition.id)}</th>
      <td>
        <b>${formatResultValue(result, definition, language)}</b> ${formatUnitSuffix(result.unit)}
        ${renderNote(describeOriginal(result, localization))}
      </td>
      <td>${renderVerdict(verdict, t(`common.verdict.${verdict}`))}</td>
      <td>
        ${range && appendUnit(formatRange(range, language), definition.unit)}
        ${isOwnRange && renderNote(t('draws.pdf.ownRange'))}
        ${printedRange?.isDisagreeing === false && renderNote(printedRange.text)}
      </td>
      <td>${renderPreviousResults(measurement, inputs)}</td>
    </tr>
    ${
      printedRange?.isDisagreeing === true &&
      renderHtml`<tr class="remark ${verdict}">
        <td></td>
        <td colspan="4">${printedRange.text}</td>
      </tr>`
    }
  `;
}

/** A page break never parts a heading from its first result, or a result from its remark. */
function renderGroup({ title, measurements }: MeasurementGroup, inputs: TableInputs): Markup[] {
  const heading = renderHtml`<tr class="category">
    <th colspan="5">${title}</th>
  </tr>`;
  return measurements.map(
    (measurement, index) =>
      renderHtml`<tbody class="unbroken">
        ${index === 0 && heading}${renderResult(measurement, inputs)}
      </tbody>`,
  );
}

/** The header repeats on every page, so it carries the date. */
export function renderResultsTable(
  { draw, measurements }: EvaluatedDraw,
  inputs: TableInputs,
): Markup {
  const { t, formatDate } = inputs.localization;
  const groups = groupByCategory(measurements, inputs.localization);
  return renderHtml`
    <table class="results">
      <thead>
        <tr>
          <th style="width: 21%">${t('draws.pdf.labValue')}</th>
          <th style="width: 20%">${t('draws.pdf.result')} ${formatDate(draw.date, 'medium')}</th>
          <th style="width: 16%">${t('draws.pdf.verdict')}</th>
          <th style="width: 23%">${t('draws.pdf.range')}</th>
          <th style="width: 20%">${t('draws.pdf.previous')}</th>
        </tr>
      </thead>
      ${groups.map((group) => renderGroup(group, inputs))}
    </table>
  `;
}
