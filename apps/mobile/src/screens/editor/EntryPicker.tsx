import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import type { LabValueOption } from '../../components/labValueOptions';
import { LabValuePicker } from '../../components/LabValuePicker';
import { useCustomValues } from '../../data';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { EntryList } from './useEntryList';
import { createBlankEntry, getEntryLabValueId } from './valueEntry';

/** Adds a row for the picked lab value, or for a custom value that the user creates on the way. */
export function EntryPicker({ entryList }: { entryList: EntryList }): ReactNode {
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const customValues = useCustomValues();
  /** Set while the custom value editor is open. */
  const earlierCustomIdsRef = useRef<string[] | null>(null);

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
    earlierCustomIdsRef.current = customValues.map(({ id }) => id);
    entryList.setIsPickerOpen(false);
    navigation.navigate('CustomValueEditor', { initialName });
  }

  const addCreatedValue = useEffectEvent(() => {
    const earlierIds = earlierCustomIdsRef.current;
    earlierCustomIdsRef.current = null;
    const createdValue = earlierIds && customValues.find(({ id }) => !earlierIds.includes(id));
    if (createdValue) addOption({ ...createdValue, categoryId: null });
  });

  useEffect(() => {
    if (isFocused) addCreatedValue();
  }, [isFocused]);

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
