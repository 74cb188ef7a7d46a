import { getMeasuredId } from '../labValueDefinition.ts';
import type { AccountSnapshot } from '../schemas/accountSnapshot.ts';
import type { ContextContent } from '../schemas/context.ts';
import type { Draw } from '../schemas/draw.ts';
import type { Result } from '../schemas/result.ts';
import { createGroup, sortGroups } from './createReview.ts';
import { hasSameNameAndUnit } from './customValueNames.ts';
import type { CustomValueDraft, NewCustomValue, Review, ReviewLine } from './review.ts';

type BackupDraw = Omit<Draw, 'revisionId'>;

/** Venula's own export. Its ids belong to the account that was exported. */
interface Backup extends Pick<Review, 'overrides' | 'contextEntries'> {
  draws: BackupDraw[];
  customValues: CustomValueDraft[];
}

/** How the review shows one result of the backup. */
interface BackupCandidate {
  rawName: string;
  rawText: string;
  origin: { result: Pick<Result, 'id'> } | null;
}

/** Gives each custom value of the backup the id of a stored one that equals it, or a new id. */
function mapCustomValues(
  backupValues: CustomValueDraft[],
  storedValues: CustomValueDraft[],
  createId: () => string,
): { idsByBackupId: Map<string, string>; newCustomValues: NewCustomValue[] } {
  const idsByBackupId = new Map<string, string>();
  const newCustomValues: NewCustomValue[] = [];
  let unmatchedValues = storedValues;
  for (const backupValue of backupValues) {
    const equalValues = unmatchedValues.filter((value) => hasSameNameAndUnit(value, backupValue));
    const match =
      equalValues.find(({ specimen }) => specimen === backupValue.specimen) ?? equalValues[0];
    unmatchedValues = unmatchedValues.filter((value) => value !== match);
    const id = match?.id ?? createId();
    idsByBackupId.set(backupValue.id, id);
    if (match === undefined) newCustomValues.push({ ...backupValue, id, isRestored: true });
  }
  return { idsByBackupId, newCustomValues };
}

function getContextKey({ kind, validFrom, validTo, text, numberValue }: ContextContent): string {
  return JSON.stringify([kind, validFrom, validTo, text, numberValue]);
}

function getDrawKey({ date, reason, fasting }: BackupDraw): string {
  return JSON.stringify([date, reason, fasting]);
}

/** Keeps the draws of `backup` as they were, and leaves out what `account` already has. */
export function createBackupReview(
  { backup, candidates }: { backup: Backup; candidates: BackupCandidate[] },
  account: Pick<AccountSnapshot, 'draws' | 'customValues' | 'overrides' | 'contextEntries'>,
  createId: () => string,
): Review {
  const customValues = mapCustomValues(backup.customValues, account.customValues, createId);
  const candidatesByResultId = new Map(
    candidates.map((candidate) => [candidate.origin?.result.id, candidate]),
  );
  let lineCount = 0;

  function createLine(backupResult: Result): ReviewLine {
    const { id, labValueId, customLabValueId, ...result } = backupResult;
    const candidate = candidatesByResultId.get(id);
    return {
      key: lineCount++,
      rawName: candidate?.rawName ?? '',
      rawText: candidate?.rawText ?? '',
      pageNumber: null,
      result,
      measuredId: customValues.idsByBackupId.get(getMeasuredId(backupResult)) ?? labValueId,
      decision: 'default',
      isConverted: false,
      warningCodes: [],
    };
  }

  const storedDrawKeys = new Set(account.draws.map(getDrawKey));
  const groups = backup.draws
    .filter((draw) => draw.results.length > 0 || !storedDrawKeys.has(getDrawKey(draw)))
    .map(({ date, reason, fasting, results }, index) => ({
      ...createGroup(index, date),
      restoredDraw: { reason, fasting },
      isSeparate: results.length === 0,
      lines: results.map(createLine),
    }));
  const storedContextKeys = new Set(account.contextEntries.map(getContextKey));
  const overriddenIds = new Set(account.overrides.map(({ labValueId }) => labValueId));
  return {
    groups: sortGroups(groups),
    newCustomValues: customValues.newCustomValues,
    overrides: backup.overrides.filter(({ labValueId }) => !overriddenIds.has(labValueId)),
    contextEntries: backup.contextEntries.filter(
      (entry) => !storedContextKeys.has(getContextKey(entry)),
    ),
  };
}
