import type { Draw } from '@venula/domain';
import { useState, type ReactNode } from 'react';
import { DeletedDraw } from '../../components/DeletedDraw';
import { useEvaluatedRecord, useProfile, useSnapshot, useToday } from '../../data';
import {
  ActionRow,
  Banner,
  Button,
  ListGroup,
  StackScreen,
  useZodForm,
  XStack,
} from '../../design-system';
import { useI18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { DrawFields } from './DrawFields';
import { createDrawFormSchema, createFormValues } from './drawForm';
import { EntrySection } from './EntrySection';
import { useDrawEditor } from './useDrawEditor';
import { useEntryList } from './useEntryList';

function DrawEditor({ original }: { original: Draw | null }): ReactNode {
  const { t, language } = useI18n();
  const today = useToday();
  const { birthDate } = useProfile();
  const { draws } = useEvaluatedRecord();
  const [initialValues] = useState(() => createFormValues(original, today, language));
  const form = useZodForm(createDrawFormSchema({ today, birthDate }), initialValues);
  const entryList = useEntryList(form);
  const { submitForm, isWriting, isDeletedElsewhere, requestDrawDeletion } = useDrawEditor(
    form,
    original,
    entryList.requestFocus,
  );
  const { activeIndex } = entryList;
  const { errors, isSubmitting } = form.formState;
  // The field with the error may be scrolled out of view.
  const hasFieldError = Boolean(errors.date ?? errors.reason ?? errors.entries);
  const errorMessage = hasFieldError ? t('editor.invalid') : errors.root?.message;

  // A draw that has its results needs no template.
  const needsTemplate = original === null || original.results.length === 0;
  const lastDraw = needsTemplate
    ? draws.find(({ draw }) => draw.results.length > 0)?.draw
    : undefined;

  const footer = (
    <>
      {errorMessage !== undefined && <Banner variant="error" message={errorMessage} />}
      <XStack gap={10}>
        {activeIndex !== null && (
          <Button
            label={t('editor.nextValue')}
            variant="secondary"
            flex={1}
            onPress={() => entryList.focusNextEntry(activeIndex)}
          />
        )}
        <Button
          label={t('common.save')}
          flex={1}
          isBusy={isSubmitting || isWriting}
          onPress={submitForm}
        />
      </XStack>
    </>
  );

  return (
    <StackScreen title={t(original === null ? 'editor.newTitle' : 'draws.edit')} footer={footer}>
      {isDeletedElsewhere && <Banner variant="warning" message={t('editor.deletedElsewhere')} />}
      <DrawFields control={form.control} onReasonFocus={() => entryList.setActiveIndex(null)} />
      <EntrySection form={form} entryList={entryList} lastResults={lastDraw?.results ?? []} />
      {original !== null && !isDeletedElsewhere && (
        <ListGroup>
          <ActionRow
            icon="trash-outline"
            label={t('editor.delete.action')}
            onPress={() => requestDrawDeletion(original)}
            isDestructive
          />
        </ListGroup>
      )}
    </StackScreen>
  );
}

export function DrawEditorScreen({ route }: ScreenProps<'DrawEditor'>): ReactNode {
  const drawId = route.params?.drawId;
  const { draws } = useSnapshot();
  // A later revision must not replace it, or the save would hide a conflict.
  const [original] = useState(() => draws.find(({ id }) => id === drawId) ?? null);
  if (drawId !== undefined && original === null) return <DeletedDraw />;
  return <DrawEditor original={original} />;
}
