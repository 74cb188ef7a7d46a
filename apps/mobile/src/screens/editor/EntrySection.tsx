import { getMeasuredId, type Result } from '@venula/domain';
import { useDeferredValue, type ReactNode } from 'react';
import { ActionRow, Button, Footnote, ListGroup, SectionLabel } from '../../design-system';
import { useI18n } from '../../i18n';
import { ConvertAllOffer } from './ConvertAllOffer';
import type { DrawForm } from './drawForm';
import { EntryPicker } from './EntryPicker';
import { EntryRow } from './EntryRow';
import type { EntryList } from './useEntryList';
import { useRangeInputs } from './useRangeInputs';
import { getEntryLabValueId } from './valueEntry';

/** More than one screen of a phone. The other rows follow in a background render. */
const INITIAL_ROW_COUNT = 12;

interface EntrySectionProps {
  form: DrawForm;
  entryList: EntryList;
  /** The results whose lab values "the same tests as last time" adds. */
  lastResults: Result[];
}

export function EntrySection({ form, entryList, lastResults }: EntrySectionProps): ReactNode {
  const { t } = useI18n();
  const findRangeInputs = useRangeInputs(form.control);
  const { fields } = entryList;
  const rowLimit = useDeferredValue(Infinity, INITIAL_ROW_COUNT);
  const listedIds = new Set(fields.map(getEntryLabValueId));
  const canRepeat = lastResults.some((result) => !listedIds.has(getMeasuredId(result)));

  return (
    <>
      <SectionLabel label={t('editor.values')} />
      <ListGroup>
        {fields.slice(0, rowLimit).map((field, index) => (
          <EntryRow
            key={field.id}
            control={form.control}
            index={index}
            initialEntry={field}
            isActive={index === entryList.activeIndex}
            findRangeInputs={findRangeInputs}
            registerInput={entryList.registerInput}
            onFocus={entryList.setActiveIndex}
            onSubmit={entryList.focusNextEntry}
            onReplace={entryList.replaceEntry}
            onRemove={entryList.removeEntry}
          />
        ))}
        <ActionRow
          icon="add-circle"
          label={t('editor.addValue')}
          onPress={() => entryList.setIsPickerOpen(true)}
        />
      </ListGroup>
      <ConvertAllOffer
        form={form}
        findRangeInputs={findRangeInputs}
        onReplace={entryList.replaceEntry}
      />
      {canRepeat && (
        <Button
          label={t('editor.repeatTests')}
          variant="plain"
          onPress={() => entryList.repeatResults(lastResults)}
        />
      )}
      {fields.length > 0 && (
        <Footnote icon="information-circle-outline" text={t('editor.blankHint')} isCentered />
      )}
      <EntryPicker entryList={entryList} />
    </>
  );
}
