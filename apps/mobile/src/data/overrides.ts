import type { RangeOverride } from '@venula/domain';
import { useMemo } from 'react';
import { useOptionalSnapshot } from './account';
import { useAccountGetter } from './contexts';
import { buildDeletion, buildOverrideSave, type OverrideContent } from './core/buildMutations';

/** A visitor has none. */
export function useOverride(labValueId: string): RangeOverride | null {
  const overrides = useOptionalSnapshot()?.overrides;
  return overrides?.find((override) => override.labValueId === labValueId) ?? null;
}

interface OverrideActions {
  /** `original` is the record that the editor started from, or null to create one. */
  saveOverride: (
    content: OverrideContent,
    original: RangeOverride | null,
  ) => Promise<RangeOverride>;
  /** Restores the default range. */
  deleteOverride: (override: RangeOverride) => Promise<void>;
}

export function useOverrideActions(): OverrideActions {
  const getAccount = useAccountGetter();
  return useMemo(
    () => ({
      async saveOverride(content, original) {
        const mutation = buildOverrideSave(content, original);
        await getAccount().enqueueMutation(mutation);
        return mutation.edit.record;
      },
      deleteOverride: (record) =>
        getAccount().enqueueMutation(buildDeletion({ resource: 'override', record })),
    }),
    [getAccount],
  );
}
