import type { ContextEntry } from '@venula/domain';
import type { ReactNode } from 'react';
import { Chip, ChipRow } from '../design-system';
import { useI18n } from '../i18n';
import { CONTEXT_KIND_ICONS, formatContextEntry } from './contextEntry';

export function ContextChips({ entries }: { entries: ContextEntry[] }): ReactNode {
  const { language } = useI18n();
  return (
    <ChipRow>
      {entries.map((entry) => (
        <Chip
          key={entry.id}
          tone="accent"
          icon={CONTEXT_KIND_ICONS[entry.kind]}
          label={formatContextEntry(entry, language)}
        />
      ))}
    </ChipRow>
  );
}
