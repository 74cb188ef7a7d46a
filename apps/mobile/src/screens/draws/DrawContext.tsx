import { selectContextForDate, type IsoDate } from '@venula/domain';
import type { ReactNode } from 'react';
import { ContextChip } from '../../components/ContextChip';
import { useContextEntries } from '../../data';
import { Card, ChipRow, SectionLabel } from '../../design-system';
import { useI18n } from '../../i18n';

export function DrawContext({ date }: { date: IsoDate }): ReactNode {
  const { t } = useI18n();
  const entries = selectContextForDate(useContextEntries(), date);
  if (entries.length === 0) return null;
  return (
    <>
      <SectionLabel label={t('draws.context')} isListItem />
      <Card>
        <ChipRow>
          {entries.map((entry) => (
            <ContextChip key={entry.id} entry={entry} />
          ))}
        </ChipRow>
      </Card>
    </>
  );
}
