import type { CustomLabValue } from '@venula/domain';
import { useMemo } from 'react';
import { useOptionalSnapshot } from './account';
import { useAccountGetter } from './contexts';
import {
  buildCustomValueSave,
  buildDeletion,
  type CustomValueContent,
} from './core/buildMutations';

const NO_CUSTOM_VALUES: CustomLabValue[] = [];

/** A visitor has none. */
export function useCustomValues(): CustomLabValue[] {
  return useOptionalSnapshot()?.customValues ?? NO_CUSTOM_VALUES;
}

interface CustomValueActions {
  /** `original` is the record that the editor started from, or null to create one. */
  saveCustomValue: (
    content: CustomValueContent,
    original: CustomLabValue | null,
  ) => Promise<CustomLabValue>;
  /** Also deletes its results and unpins it. */
  deleteCustomValue: (customValue: CustomLabValue) => Promise<void>;
}

export function useCustomValueActions(): CustomValueActions {
  const getAccount = useAccountGetter();
  return useMemo(
    () => ({
      async saveCustomValue(content, original) {
        const mutation = buildCustomValueSave(content, original);
        await getAccount().enqueueMutation(mutation);
        return mutation.edit.record;
      },
      deleteCustomValue: (record) =>
        getAccount().enqueueMutation(buildDeletion({ resource: 'customValue', record })),
    }),
    [getAccount],
  );
}
