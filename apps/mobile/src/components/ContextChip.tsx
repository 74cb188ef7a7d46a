import type { ContextEntry } from '@venula/domain';
import type { ReactNode } from 'react';
import { Chip } from '../design-system';
import { useI18n } from '../i18n';
import { CONTEXT_KIND_ICONS, formatContextEntry } from './contextEntry';

export function ContextChip({ entry }: { entry: ContextEntry }): ReactNode {
  const { language } = useI18n();
  return (
    <Chip
      tone="accent"
      icon={CONTEXT_KIND_ICONS[entry.kind]}
      label={formatContextEntry(entry, language)}
    />
  );
}
