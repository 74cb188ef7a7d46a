import {
  contextKindSchema,
  getPatient,
  selectContextForDate,
  type AccountSnapshot,
  type ContextEntry,
  type EvaluatedDraw,
  type IsoDate,
} from '@venula/domain';
import { formatContextEntry } from '../../../components/contextEntry';
import { describePatient } from '../../../components/drawText';
import type { Localization } from '../../../i18n';
import { describeCounts } from '../describeCounts';
import { DOCUMENT_STYLES } from './documentStyles';
import { renderHtml, type Markup } from './html';
import { renderResultsTable, renderVerdict, type TableInputs } from './renderResultsTable';

interface DocumentInputs extends TableInputs {
  snapshot: Pick<AccountSnapshot, 'profile' | 'contextEntries'>;
  today: IsoDate;
}

function renderFact(label: string, content: string | Markup[]): Markup | null {
  if (content.length === 0) return null;
  return renderHtml`<tr>
    <th scope="row">${label}</th>
    <td>${content}</td>
  </tr>`;
}

/** Gives one fact for each kind that has entries. */
function renderContext(entries: ContextEntry[], localization: Localization): (Markup | null)[] {
  const { t, language, formatDate } = localization;
  return contextKindSchema.options.map((kind) => {
    const lines = entries
      .filter((entry) => entry.kind === kind)
      .map((entry) => {
        const sinceText = t('draws.pdf.since', { date: formatDate(entry.validFrom, 'medium') });
        return renderHtml`<div>
          ${formatContextEntry(entry, language)} <span class="note">${sinceText}</span>
        </div>`;
      });
    return renderFact(t(`common.contextKind.${kind}`), lines);
  });
}

function renderFacts({ draw, counts }: EvaluatedDraw, inputs: DocumentInputs): Markup {
  const { snapshot, localization } = inputs;
  const { t } = localization;
  const patient = getPatient(snapshot.profile, draw.date);
  const patientText = patient === null ? '' : describePatient(patient, t);
  const overview = [
    renderHtml`<span class="verdict">${t('common.valueCount', { count: draw.results.length })}</span>`,
    ...describeCounts(counts, t).map(({ verdict, label }) => renderVerdict(verdict, label)),
  ];
  return renderHtml`
    <table class="facts">
      ${renderFact(t('draws.pdf.patient'), patientText)}
      ${renderFact(t('draws.pdf.reason'), draw.reason)}
      ${renderFact(t('draws.pdf.fasting'), t(`common.fasting.${draw.fasting}`))}
      ${renderContext(selectContextForDate(snapshot.contextEntries, draw.date), localization)}
      ${renderFact(t('draws.pdf.overview'), overview)}
    </table>
  `;
}

/** Returns the HTML of the A4 document for the doctor. It loads no resource, so it prints offline. */
export function createDrawDocument(evaluatedDraw: EvaluatedDraw, inputs: DocumentInputs): string {
  const { t, language, formatDate } = inputs.localization;
  const title = t('draws.pdf.title');
  const dateText = formatDate(evaluatedDraw.draw.date, 'long');
  return renderHtml`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}, ${dateText}</title>
        ${DOCUMENT_STYLES}
      </head>
      <body>
        <header>
          <h1>${title} <span>${dateText}</span></h1>
          <div class="brand">${t('common.appName')}</div>
        </header>
        ${renderFacts(evaluatedDraw, inputs)} ${renderResultsTable(evaluatedDraw, inputs)}
        <footer>
          <p><b>${t('common.disclaimer')}</b></p>
          <p>${t('draws.pdf.source', { date: formatDate(inputs.today, 'long') })}</p>
        </footer>
      </body>
    </html>`.source;
}
