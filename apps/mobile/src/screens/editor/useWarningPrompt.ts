import { appendUnit } from '../../components/measurementText';
import { useLabValueName } from '../../components/useLabValueName';
import { useConfirm } from '../../design-system';
import { useI18n } from '../../i18n';
import { describeWarning, findEntryWarning } from './entryWarning';
import { getEntryLabValueId, type ValueEntry } from './valueEntry';

/** Returns a function that asks about the numbers with a warning. A refusal focuses the first. */
export function useWarningPrompt(
  focusEntry: (index: number) => void,
): (entries: ValueEntry[]) => Promise<boolean> {
  const localization = useI18n();
  const { t } = localization;
  const getName = useLabValueName();
  const requestConfirmation = useConfirm();

  return async (entries) => {
    const paragraphs = entries.flatMap((entry) => {
      const warning = findEntryWarning(entry);
      if (warning === null) return [];
      const heading = `${getName(getEntryLabValueId(entry))}: ${appendUnit(entry.text, entry.unit)}`;
      return [`${heading}\n${describeWarning(warning, localization)}`];
    });
    if (paragraphs.length === 0) return true;
    const isConfirmed = await requestConfirmation({
      title: t('editor.warning.title', { count: paragraphs.length }),
      message: paragraphs.join('\n\n'),
      confirmLabel: t('editor.warning.confirm'),
      cancelLabel: t('editor.warning.cancel'),
      isCancelPreferred: true,
    });
    if (!isConfirmed) focusEntry(entries.findIndex((entry) => findEntryWarning(entry) !== null));
    return isConfirmed;
  };
}
