import type { Draw, EvaluatedDraw } from '@venula/domain';
import { useMemo } from 'react';
import { useEvaluatedRecord } from './account';
import { useAccountGetter } from './contexts';
import { buildDeletion, buildDrawSave, type DrawContent } from './core/buildMutations';

/** Returns null for a draw that was deleted, here or on another device. */
export function useEvaluatedDraw(drawId: string): EvaluatedDraw | null {
  return useEvaluatedRecord().draws.find(({ draw }) => draw.id === drawId) ?? null;
}

interface DrawActions {
  /** `original` is the record that the editor started from, or null to create one. */
  saveDraw: (content: DrawContent, original: Draw | null) => Promise<Draw>;
  deleteDraw: (draw: Draw) => Promise<void>;
}

export function useDrawActions(): DrawActions {
  const getAccount = useAccountGetter();
  return useMemo(
    () => ({
      async saveDraw(content, original) {
        const mutation = buildDrawSave(content, original);
        await getAccount().enqueueMutation(mutation);
        return mutation.edit.record;
      },
      deleteDraw: (record) =>
        getAccount().enqueueMutation(buildDeletion({ resource: 'draw', record })),
    }),
    [getAccount],
  );
}
