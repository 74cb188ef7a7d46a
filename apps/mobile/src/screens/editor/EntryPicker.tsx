import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { LabValueOption } from '../../components/labValueOptions';
import { LabValuePicker } from '../../components/LabValuePicker';
import { useCustomValues } from '../../data';
import { useI18n } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { EntryList } from './useEntryList';
import { createBlankEntry, getEntryLabValueId } from './valueEntry';

/** Adds a row for the picked lab value, or for a custom value that the user creates on the way. */
export function EntryPicker({ entryList }: { entryList: EntryList }): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const { params } = useRoute<ScreenProps<'DrawEditor'>['route']>();
  const createdValue = useCustomValues().find(({ id }) => id === params?.createdCustomValueId);

  function addOption({
    id,
    unit,
    categoryId,
  }: Pick<LabValueOption, 'id' | 'unit' | 'categoryId'>): void {
    const isCustom = categoryId === null;
    const ids = { labValueId: isCustom ? null : id, customLabValueId: isCustom ? id : null };
    entryList.addEntry(createBlankEntry(ids, unit));
  }

  function openCustomValueEditor(initialName: string): void {
    entryList.setIsPickerOpen(false);
    navigation.navigate('CustomValueEditor', { initialName });
  }

  const addCreatedValue = useEffectEvent(() => {
    if (createdValue) addOption({ ...createdValue, categoryId: null });
  });

  useEffect(() => {
    addCreatedValue();
  }, [createdValue?.id]);

  return (
    <LabValuePicker
      isOpen={entryList.isPickerOpen}
      title={t('editor.addValue')}
      addedIds={entryList.fields.map(getEntryLabValueId)}
      onSelect={addOption}
      onCreate={openCustomValueEditor}
      onClose={() => entryList.setIsPickerOpen(false)}
    />
  );
}
