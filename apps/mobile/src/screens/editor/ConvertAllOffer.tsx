import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ConvertAllBanner } from '../../components/ConvertAllBanner';
import { useI18n } from '../../i18n';
import { convertEntry } from './convertEntry';
import type { DrawForm } from './drawForm';
import type { FindRangeInputs } from './useRangeInputs';
import type { ValueEntry } from './valueEntry';

interface ConvertAllOfferProps {
  form: DrawForm;
  findRangeInputs: FindRangeInputs;
  onReplace: (index: number, entry: ValueEntry) => void;
}

export function ConvertAllOffer({
  form,
  findRangeInputs,
  onReplace,
}: ConvertAllOfferProps): ReactNode {
  const { language } = useI18n();

  function convertEntries(entries: ValueEntry[]): (ValueEntry | null)[] {
    return entries.map((entry) => convertEntry(entry, findRangeInputs(entry), language));
  }

  const convertibleCount = useWatch({
    control: form.control,
    name: 'entries',
    compute: (entries) => convertEntries(entries).filter((entry) => entry !== null).length,
  });

  function replaceEntries(): void {
    for (const [index, entry] of convertEntries(form.getValues('entries')).entries()) {
      if (entry !== null) onReplace(index, entry);
    }
  }

  return <ConvertAllBanner convertibleCount={convertibleCount} onConvert={replaceEntries} />;
}
