import type { Draw } from '@venula/domain';
import { v4 as createId } from 'uuid';
import { useRecordEditor } from '../../components/useRecordEditor';
import { useDrawActions, useSnapshot } from '../../data';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { DrawForm, DrawFormValues } from './drawForm';
import { useWarningPrompt } from './useWarningPrompt';
import { readEntry } from './valueEntry';

interface DrawEditorActions {
  submitForm: () => void;
  isWriting: boolean;
  /** Another device deleted the draw during the edit. Saving then creates a new draw. */
  isDeletedElsewhere: boolean;
  requestDrawDeletion: (draw: Draw) => void;
}

/** `original` is the draw that the editor started from, or null for a new one. */
export function useDrawEditor(
  form: DrawForm,
  original: Draw | null,
  focusEntry: (index: number) => void,
): DrawEditorActions {
  const { t, formatDate } = useI18n();
  const navigation = useAppNavigation();
  const { saveDraw, deleteDraw } = useDrawActions();
  const isStored = useSnapshot().draws.some(({ id }) => id === original?.id);
  const confirmWarnings = useWarningPrompt(focusEntry);
  const { isDirty } = form.formState;

  async function saveFormValues(
    { entries, ...fields }: DrawFormValues,
    storedDraw: Draw | null,
  ): Promise<Draw> {
    if (storedDraw !== null && !isDirty) return storedDraw;
    const results = entries
      .map(readEntry)
      .filter((result) => result !== null)
      // The results of a deleted draw must not keep their ids.
      .map((result) => (storedDraw === null ? { ...result, id: createId() } : result));
    return saveDraw({ ...fields, source: original?.source ?? 'manual', results }, storedDraw);
  }

  function showSavedDraw({ id: drawId }: Draw): void {
    if (original === null) navigation.replace('DrawDetail', { drawId });
    else if (drawId === original.id) navigation.goBack();
    else navigation.popTo('DrawDetail', { drawId });
  }

  const { submitForm, isWriting, isDeletedElsewhere, requestDeletion } = useRecordEditor({
    form,
    original,
    isStored,
    confirmContent: ({ entries }) => confirmWarnings(entries),
    saveRecord: saveFormValues,
    deleteRecord: deleteDraw,
    onSaved: showSavedDraw,
    onDeleted: () => navigation.popTo('Tabs'),
  });

  function requestDrawDeletion({ date, results }: Draw): void {
    void requestDeletion({
      title: t('editor.delete.title'),
      message: t('editor.delete.message', {
        date: formatDate(date, 'long'),
        values: t('common.valueCount', { count: results.length }),
      }),
      successMessage: t('editor.delete.done'),
    });
  }

  return { submitForm, isWriting, isDeletedElsewhere, requestDrawDeletion };
}
