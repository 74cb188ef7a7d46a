import type { Drug, ExtractedReport, ImportCandidate, IsoDate } from '@venula/domain';

function createCandidate(
  drawDate: IsoDate,
  [rawName, proposedLabValueId, value, unit]: [string, string, number, string],
): ImportCandidate {
  return {
    drawDate,
    alternativeDrawDate: null,
    rawName,
    rawText: `${rawName} ${value} ${unit}`,
    value,
    comparator: null,
    unit,
    printedRange: null,
    proposedLabValueId,
    decision: 'accept',
    pageNumber: 1,
    warnings: [],
  };
}

export const TWO_DATE_REPORT: ExtractedReport = {
  candidates: [
    createCandidate('2025-11-18', ['Ferritin', 'ferritin', 11, 'ng/mL']),
    createCandidate('2025-11-18', ['TSH', 'tsh', 2.1, 'mIU/L']),
    createCandidate('2025-05-06', ['Ferritin', 'ferritin', 24, 'ng/mL']),
    createCandidate('2025-05-06', ['TSH', 'tsh', 1.8, 'mIU/L']),
  ],
  omittedLines: [],
  unreadPageNumbers: [],
};

export const DRUGS: Drug[] = [
  { atcCode: 'H03AA01', name: 'Levothyroxine', brandName: null },
  { atcCode: 'A10BA02', name: 'Metformin', brandName: null },
  { atcCode: 'C07AB02', name: 'Metoprolol', brandName: null },
];

export const SUMMARY_TEXT = '## Overview\nThis is the summary of the in-memory API.';
