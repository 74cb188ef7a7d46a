import { selectContextForDate, type IsoDate } from '@venula/domain';
import type { ReactNode } from 'react';
import { ContextChips } from '../../components/ContextChips';
import { useContextEntries } from '../../data';
import { Card, SectionLabel } from '../../design-system';
import { useI18n } from '../../i18n';

export function DrawContext({ date }: { date: IsoDate }): ReactNode {
  const { t } = useI18n();
  const entries = selectContextForDate(useContextEntries(), date);
  if (entries.length === 0) return null;
  return (
    <>
      <SectionLabel label={t('context.onDate')} isListItem />
      <Card>
        <ContextChips entries={entries} />
      </Card>
    </>
  );
}
