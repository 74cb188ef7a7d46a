import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Banner } from '../../design-system';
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
  const { t, language } = useI18n();

  function convertEntries(entries: ValueEntry[]): (ValueEntry | null)[] {
    return entries.map((entry) => convertEntry(entry, findRangeInputs(entry), language));
  }

  const convertibleCount = useWatch({
    control: form.control,
    name: 'entries',
    compute: (entries) => convertEntries(entries).filter((entry) => entry !== null).length,
  });

  function convertAll(): void {
    for (const [index, entry] of convertEntries(form.getValues('entries')).entries()) {
      if (entry !== null) onReplace(index, entry);
    }
  }

  if (convertibleCount < 2) return null;
  return (
    <Banner
      icon="swap-horizontal"
      message={t('draws.convert.offer', { count: convertibleCount })}
      action={{ label: t('draws.convert.all'), onPress: convertAll }}
    />
  );
}
