import type { ContextContent, ContextEntry } from '@venula/domain';
import { useMemo } from 'react';
import { useSnapshot } from './account';
import { useAccountGetter } from './contexts';
import { buildContextEntrySave, buildDeletion } from './core/buildMutations';

export function useContextEntries(): ContextEntry[] {
  return useSnapshot().contextEntries;
}

interface ContextEntryActions {
  /** `original` is the record that the editor started from, or null to create one. */
  saveContextEntry: (
    content: ContextContent,
    original: ContextEntry | null,
  ) => Promise<ContextEntry>;
  deleteContextEntry: (contextEntry: ContextEntry) => Promise<void>;
}

export function useContextEntryActions(): ContextEntryActions {
  const getAccount = useAccountGetter();
  return useMemo(
    () => ({
      async saveContextEntry(content, original) {
        const mutation = buildContextEntrySave(content, original);
        await getAccount().enqueueMutation(mutation);
        return mutation.edit.record;
      },
      deleteContextEntry: (record) =>
        getAccount().enqueueMutation(buildDeletion({ resource: 'contextEntry', record })),
    }),
    [getAccount],
  );
}
