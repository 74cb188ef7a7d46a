import type { ContextEntry } from '@venula/domain';
import { useState, type ReactNode } from 'react';
import { formatContextEntry } from '../../components/contextEntry';
import { SubmitButton } from '../../components/SubmitButton';
import { useRecordEditor } from '../../components/useRecordEditor';
import { useContextEntries, useContextEntryActions, useToday } from '../../data';
import { ActionRow, Banner, ListGroup, StackScreen, useZodForm } from '../../design-system';
import { useI18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { ContextFields } from './ContextFields';
import { contextFormSchema, createFormValues, EMPTY_FORM_VALUES } from './contextForm';
import { hasEnded } from './groupEntries';

export function ContextEditorScreen({ route }: ScreenProps<'ContextEditor'>): ReactNode {
  const { entryId, initialKind = 'medication' } = route.params ?? {};
  const { t, language } = useI18n();
  const today = useToday();
  const { saveContextEntry, deleteContextEntry } = useContextEntryActions();
  const storedEntry = useContextEntries().find(({ id }) => id === entryId) ?? null;
  const [original] = useState(storedEntry);
  const form = useZodForm(
    contextFormSchema,
    original
      ? createFormValues(original, language)
      : { ...EMPTY_FORM_VALUES, kind: initialKind, validFrom: today },
  );
  const { submitForm, isWriting, isDeletedElsewhere, requestDeletion } = useRecordEditor({
    form,
    original,
    isStored: storedEntry !== null,
    saveRecord: saveContextEntry,
    deleteRecord: deleteContextEntry,
  });
  const canEndToday =
    original !== null &&
    original.kind !== 'weight' &&
    original.validFrom <= today &&
    !hasEnded(original, today);

  function endEntryToday(): void {
    form.setValue('validTo', today, { shouldDirty: true });
    submitForm();
  }

  function requestEntryDeletion(entry: ContextEntry): void {
    void requestDeletion({
      title: t('context.editor.deleteTitle', { name: formatContextEntry(entry, language) }),
      message: t('context.editor.deleteMessage'),
      successMessage: t('context.editor.deleted'),
    });
  }

  return (
    <StackScreen
      title={t(original ? 'context.editor.editTitle' : 'context.editor.newTitle')}
      footer={
        <SubmitButton
          label={t('common.save')}
          control={form.control}
          onPress={submitForm}
          isBusy={isWriting}
        />
      }
    >
      {isDeletedElsewhere && (
        <Banner variant="warning" message={t('context.editor.deletedElsewhere')} />
      )}
      <ContextFields form={form} />
      {original && !isDeletedElsewhere && (
        <ListGroup>
          {canEndToday && (
            <ActionRow
              icon="flag-outline"
              label={t('context.editor.endToday')}
              onPress={endEntryToday}
            />
          )}
          <ActionRow
            icon="trash-outline"
            label={t('context.editor.delete')}
            isDestructive
            onPress={() => requestEntryDeletion(original)}
          />
        </ListGroup>
      )}
    </StackScreen>
  );
}
