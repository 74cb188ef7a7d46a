import {
  inferDecimalSeparator,
  type DecimalSeparator,
  type ExtractedReport,
  type IsoDate,
} from '@venula/domain';
import { assignSections } from './sections/assignSections.ts';
import { checkReadings } from './candidates/checkReading.ts';
import { createCandidate } from './candidates/createCandidate.ts';
import { interpretResult } from './candidates/interpretResult.ts';
import { listOmittedLines } from './candidates/listOmittedLines.ts';
import { pairUnreadNames } from './candidates/pairUnreadNames.ts';
import { selectLabResults } from './candidates/selectLabResults.ts';
import type { Reading } from './candidates/reading.ts';
import { reconcileReadings } from './candidates/reconcileReadings.ts';
import { reviseReadings } from './candidates/reviseReadings.ts';
import { listNumberTexts } from './cells/numberPatterns.ts';
import { readLines } from './cells/readLines.ts';
import { assignDrawDates } from './dates/assignDrawDates.ts';
import { findDateMentions } from './dates/findDateMentions.ts';
import { splitPanels } from './layout/splitPanels.ts';
import { checkOcrReadings } from './ocrRepair/checkOcrReadings.ts';
import { repairReading } from './ocrRepair/repairReading.ts';
import { readRecords, type ReportRecord } from './rows/readRecords.ts';
import type { PrintedResult } from './rows/readRowResults.ts';
import { NO_SECTION } from './sections/sectionVocabulary.ts';
import { splitTables } from './tables/splitTables.ts';
import type { TokenPage } from './textToken.ts';

function inferSeparator(records: ReportRecord[]): DecimalSeparator | null {
  const texts = records
    .flatMap((record) => record.results)
    .flatMap(({ valueCell, range }) => [valueCell.text, range?.text ?? '']);
  return inferDecimalSeparator(texts.flatMap(listNumberTexts));
}

/** Returns the lab results of `records` in their order: those of rows, and those of the fallback. */
function interpretRecords(records: ReportRecord[]): Reading[] {
  const separator = inferSeparator(records);
  const sections = assignSections(records);
  function interpretInSection(record: ReportRecord, result: PrintedResult, nameRecord = record) {
    const section = sections.get(nameRecord) ?? NO_SECTION;
    return interpretResult(record, result, { section, separator });
  }

  const rowReadings = selectLabResults(
    records.flatMap((record) =>
      record.results.flatMap(
        (result) =>
          repairReading(interpretInSection(record, result), (other) =>
            interpretInSection(record, other),
          ) ?? [],
      ),
    ),
  );
  const pairedReadings = pairUnreadNames(records, rowReadings, interpretInSection);
  const readingsByRow = Map.groupBy(
    [...rowReadings, ...pairedReadings],
    ({ record }) => record.row,
  );
  return records.flatMap(({ row }) => readingsByRow.get(row) ?? []);
}

/** Turns the words of a report's pages into import candidates. docs/extraction.md lists the stages. */
export function parseReport(
  pages: TokenPage[],
  today: IsoDate,
): Omit<ExtractedReport, 'unreadPageNumbers'> {
  const lines = pages.flatMap((page) => readLines(page, today));
  const mentions = findDateMentions(lines, today);
  const linesByPage = Map.groupBy(assignDrawDates(lines, mentions), (line) => line.pageNumber);
  const panels = [...linesByPage.values()].flatMap(splitPanels);
  const records = splitTables(panels, mentions).flatMap((table) => readRecords(table, mentions));
  const labResults = reviseReadings(interpretRecords(records));
  const readings = checkReadings(checkOcrReadings(labResults, lines, today));
  return {
    candidates: reconcileReadings(readings).map(createCandidate),
    omittedLines: listOmittedLines(records, readings),
  };
}
