import { useLabValueName } from '../../components/useLabValueName';
import { useConfirm } from '../../design-system';
import { useI18n } from '../../i18n';
import { appendUnit } from '../draws/describeResult';
import { describeDoubt, findEntryDoubt } from './entryDoubt';
import { getEntryLabValueId, type ValueEntry } from './valueEntry';

/** Returns a function that asks about any doubtful numbers. A refusal focuses the first of them. */
export function useDoubtPrompt(
  focusEntry: (index: number) => void,
): (entries: ValueEntry[]) => Promise<boolean> {
  const localization = useI18n();
  const { t } = localization;
  const getName = useLabValueName();
  const requestConfirmation = useConfirm();

  return async (entries) => {
    const paragraphs = entries.flatMap((entry) => {
      const doubt = findEntryDoubt(entry);
      if (doubt === null) return [];
      const heading = `${getName(getEntryLabValueId(entry))}: ${appendUnit(entry.text, entry.unit)}`;
      return [`${heading}\n${describeDoubt(doubt, localization)}`];
    });
    if (paragraphs.length === 0) return true;
    const isConfirmed = await requestConfirmation({
      title: t('editor.doubt.title', { count: paragraphs.length }),
      message: paragraphs.join('\n\n'),
      confirmLabel: t('editor.doubt.confirm'),
      cancelLabel: t('editor.doubt.cancel'),
    });
    if (!isConfirmed) focusEntry(entries.findIndex((entry) => findEntryDoubt(entry) !== null));
    return isConfirmed;
  };
}
