import { PALETTES } from '../../../design-system';
import { renderHtml } from './html';

/** Paper is white whatever the app's theme is. */
const colors = PALETTES.light;

/** The fonts are the system's, because the document is rendered offline. */
export const DOCUMENT_STYLES = renderHtml`<style>
  @page {
    size: A4;
    margin: 40pt;
  }
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  body {
    font:
      9.5pt/1.35 -apple-system,
      Roboto,
      'Helvetica Neue',
      Arial,
      sans-serif;
    font-variant-numeric: tabular-nums;
    color: ${colors.textPrimary};
    overflow-wrap: break-word;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  header {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    padding-bottom: 8pt;
    border-bottom: 2pt solid ${colors.accent};
  }
  h1 {
    font-size: 19pt;
    letter-spacing: -0.3pt;
  }
  h1 span {
    font-weight: 400;
    color: ${colors.textSecondary};
  }
  .brand {
    font-size: 12pt;
    font-weight: 700;
    color: ${colors.accent};
  }
  .facts {
    margin: 10pt 0 12pt;
  }
  .facts th {
    width: 21%;
    padding: 2pt 8pt 2pt 0;
    font-weight: 400;
    color: ${colors.textSecondary};
  }
  .facts td {
    padding: 2pt 0;
  }
  .facts .verdict {
    margin-right: 12pt;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  th,
  td {
    text-align: left;
    vertical-align: top;
  }
  thead {
    display: table-header-group;
  }
  tbody.unbroken,
  tr,
  footer {
    break-inside: avoid;
    page-break-inside: avoid;
  }
  .results th,
  .results td {
    padding: 4pt 6pt;
  }
  .results thead th {
    font-size: 8pt;
    color: ${colors.textSecondary};
    background: ${colors.surfaceMuted};
  }
  .results .category th {
    padding-top: 11pt;
    font-size: 8pt;
    letter-spacing: 0.5pt;
    text-transform: uppercase;
    color: ${colors.accent};
  }
  .results .result {
    border-top: 0.5pt solid ${colors.border};
  }
  .results .result th {
    font-weight: 500;
  }
  .results .remark td {
    padding-top: 0;
    font-size: 8pt;
    color: ${colors.warning};
  }
  .results tr.low {
    background: ${colors.lowSurface};
  }
  .results tr.high {
    background: ${colors.highSurface};
  }
  .note {
    font-size: 8pt;
    color: ${colors.textSecondary};
  }
  .previous {
    display: flex;
    justify-content: space-between;
    font-size: 8.5pt;
  }
  .previous .note {
    padding-left: 4pt;
    white-space: nowrap;
  }
  .verdict {
    color: ${colors.textSecondary};
  }
  .verdict.low {
    font-weight: 700;
    color: ${colors.low};
  }
  .verdict.high {
    font-weight: 700;
    color: ${colors.high};
  }
  .verdict.in_range {
    color: ${colors.inRange};
  }
  footer {
    margin-top: 16pt;
    padding-top: 8pt;
    border-top: 0.5pt solid ${colors.border};
    font-size: 8pt;
    color: ${colors.textSecondary};
  }
</style>`;
