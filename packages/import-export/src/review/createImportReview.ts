import { isPlausibleValue, type LabValueMatch } from '@venula/catalogue';
import {
  convertValue,
  type ExtractedReport,
  type ImportCandidate,
  type ImportWarningCode,
} from '@venula/domain';
import type { AccountBackup, ResultOrigin } from '../export/backupSchema.ts';
import type { ImportRow, ParsedImport, RowDetails } from '../parsedImport.ts';
import { createMatcher } from './createMatcher.ts';

export interface ReviewCandidate extends ImportCandidate {
  /** Null unless the file is Venula's JSON export. */
  origin: ResultOrigin | null;
}

export interface ImportReview extends ExtractedReport {
  candidates: ReviewCandidate[];
  backup: AccountBackup | null;
}

type Proposal = Pick<ImportCandidate, 'proposedLabValueId' | 'decision' | 'warnings'>;

function proposeMatch(row: ImportRow, details: RowDetails, match: LabValueMatch | null): Proposal {
  const codes: ImportWarningCode[] = details.isDateUncertain ? ['uncertain_date'] : [];
  if (match !== null) {
    if (!match.isCertain) codes.push('uncertain_match');
    if (convertValue(1, row.unit, match.labValue) === null) codes.push('uncertain_unit');
    // A limit such as "<0.01" may lie beyond what can be measured.
    if (row.comparator === null && !isPlausibleValue(match.labValue, row.value, row.unit)) {
      codes.push('implausible_value');
    }
  }
  return {
    proposedLabValueId: match?.labValue.id ?? null,
    decision: match === null ? 'skip' : 'accept',
    warnings: codes.map((code) => ({ code })),
  };
}

/** The user has reviewed a restored result before, so it needs no warning. */
function proposeOrigin({ result, customValue }: ResultOrigin): Proposal {
  const decision = customValue === null ? 'accept' : 'custom';
  return { proposedLabValueId: result.labValueId, decision, warnings: [] };
}

/** Skips an exact repeat, and warns where one lab value has different numbers in one unit and date. */
function markRepeatedResults(candidates: ReviewCandidate[]): void {
  const groups = new Map<string, Map<string, ReviewCandidate>>();
  for (const candidate of candidates) {
    const { proposedLabValueId, drawDate, unit, comparator, value } = candidate;
    if (proposedLabValueId === null) continue;
    const groupKey = `${proposedLabValueId} ${drawDate} ${unit}`;
    const group = groups.get(groupKey) ?? new Map<string, ReviewCandidate>();
    groups.set(groupKey, group);
    const quantityKey = `${comparator} ${value}`;
    if (group.has(quantityKey)) candidate.decision = 'skip';
    else group.set(quantityKey, candidate);
  }
  for (const group of groups.values()) {
    if (group.size < 2) continue;
    for (const candidate of group.values()) candidate.warnings.push({ code: 'conflicting_values' });
  }
}

/** Proposes a catalogue value for each row, in the shape in which a photo or a PDF is reviewed. */
export function createImportReview(parsed: ParsedImport): ImportReview {
  const { format, rows, omittedLines, backup } = parsed;
  const findMatch = createMatcher(format);
  const candidates = rows.map((row, index): ReviewCandidate => {
    const details = parsed.details[index];
    if (details === undefined) throw new RangeError(`parsed.details has no index ${index}`);
    const { rawText, printedRange, origin } = details;
    const proposal = origin
      ? proposeOrigin(origin)
      : proposeMatch(row, details, findMatch(row, details.hints));
    return {
      ...row,
      ...proposal,
      alternativeDrawDate: null,
      pageNumber: null,
      rawText,
      printedRange,
      origin,
    };
  });
  if (backup === null) markRepeatedResults(candidates);
  return { candidates, omittedLines, unreadPageNumbers: [], backup };
}
