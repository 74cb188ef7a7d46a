import type { CustomLabValue } from '@venula/domain';
import { useState, type ReactNode } from 'react';
import { SubmitButton } from '../../components/SubmitButton';
import { useRecordEditor } from '../../components/useRecordEditor';
import { useCustomValueActions, useCustomValues, useEvaluatedRecord } from '../../data';
import { ActionRow, Banner, ListGroup, StackScreen, useZodForm } from '../../design-system';
import { useI18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { CustomValueFields } from './CustomValueFields';
import { createCustomValueFormSchema, formatBoundTexts } from './rangeForms';
import { TrendButton } from './TrendButton';

export function CustomValueEditorScreen({
  route,
  navigation,
}: ScreenProps<'CustomValueEditor'>): ReactNode {
  const { customValueId, initialName = '' } = route.params ?? {};
  const { t, language } = useI18n();
  const customValues = useCustomValues();
  const { saveCustomValue, deleteCustomValue } = useCustomValueActions();
  const storedValue = customValues.find(({ id }) => id === customValueId) ?? null;
  const [original] = useState(storedValue);
  const resultCount = useEvaluatedRecord().histories.get(customValueId ?? '')?.length ?? 0;

  const otherValues = customValues.filter((customValue) => customValue !== storedValue);
  const form = useZodForm(
    createCustomValueFormSchema(otherValues, t('catalogue.custom.nameTaken')),
    {
      name: original?.name ?? initialName,
      unit: original?.unit ?? '',
      specimen: original?.specimen ?? 'serum',
      ...formatBoundTexts(original, language),
    },
  );

  function getPreviousScreenName(): string | undefined {
    return navigation.getState().routes.at(-2)?.name;
  }

  function closeSavedValue({ id }: CustomLabValue): void {
    if (getPreviousScreenName() !== 'DrawEditor') navigation.goBack();
    else navigation.popTo('DrawEditor', { createdCustomValueId: id }, { merge: true });
  }

  function closeDeletedValue(): void {
    navigation.pop(getPreviousScreenName() === 'Trend' ? 2 : 1);
  }

  const { submitForm, isWriting, isDeletedElsewhere, requestDeletion } = useRecordEditor({
    form,
    original,
    isStored: storedValue !== null,
    saveRecord: saveCustomValue,
    deleteRecord: deleteCustomValue,
    onSaved: closeSavedValue,
    onDeleted: closeDeletedValue,
  });

  function requestValueDeletion(name: string): void {
    void requestDeletion({
      title: t('catalogue.custom.deleteTitle', { name }),
      message:
        resultCount === 0
          ? t('catalogue.custom.deleteWithoutResults')
          : t('catalogue.custom.deleteWithResults', { count: resultCount }),
      successMessage: t('catalogue.custom.deleted'),
    });
  }

  return (
    <StackScreen
      title={t(original ? 'catalogue.custom.editTitle' : 'catalogue.custom.newTitle')}
      actions={original && <TrendButton labValueId={original.id} />}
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
        <Banner variant="warning" message={t('catalogue.custom.deletedElsewhere')} />
      )}
      <CustomValueFields form={form} isUnitFixed={resultCount > 0} onSubmit={submitForm} />
      {original && !isDeletedElsewhere && (
        <ListGroup>
          <ActionRow
            icon="trash-outline"
            label={t('catalogue.custom.delete')}
            isDestructive
            onPress={() => requestValueDeletion(original.name)}
          />
        </ListGroup>
      )}
    </StackScreen>
  );
}
