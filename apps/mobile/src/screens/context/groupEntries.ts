import { selectContextForDate, type ContextEntry, type IsoDate } from '@venula/domain';

export interface EntryGroup {
  status: 'current' | 'upcoming' | 'past';
  entries: ContextEntry[];
}

/** An entry whose last day is `today` counts as ended, as the user expects after "End today". */
export function hasEnded({ validTo }: ContextEntry, today: IsoDate): boolean {
  return validTo !== null && validTo <= today;
}

/**
 * Returns the groups that have entries: the newest start first, and in upcoming the soonest first.
 * A weight that a newer weight has replaced is past.
 */
export function groupEntries(entries: ContextEntry[], today: IsoDate): EntryGroup[] {
  const oldestFirst = [...entries].sort((first, second) =>
    first.validFrom.localeCompare(second.validFrom),
  );
  const upcoming = oldestFirst.filter((entry) => entry.validFrom > today);
  const started = oldestFirst.filter((entry) => entry.validFrom <= today);
  const current = selectContextForDate(started, today).filter((entry) => !hasEnded(entry, today));
  const past = started.filter((entry) => !current.includes(entry));

  const groups: EntryGroup[] = [
    { status: 'current', entries: current.reverse() },
    { status: 'upcoming', entries: upcoming },
    { status: 'past', entries: past.reverse() },
  ];
  return groups.filter((group) => group.entries.length > 0);
}
