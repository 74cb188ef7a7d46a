import type { EvaluatedLine } from '@venula/domain';
import type { ReactNode } from 'react';
import { VerdictChip } from '../../components/VerdictChip';
import { Chip, ChipRow } from '../../design-system';
import { useI18n } from '../../i18n';
import type { LineAction } from './lineActions';

interface LineChipsProps {
  evaluatedLine: EvaluatedLine;
  name: string;
  actions: Record<string, LineAction>;
}

/** The state of a line, followed by the actions that it calls for. */
export function LineChips({ evaluatedLine, name, actions }: LineChipsProps): ReactNode {
  const { t } = useI18n();
  const { status, definition, isUnitDifferent, isIncluded } = evaluatedLine;
  const chips = [
    status === 'already_saved' && (
      <Chip key="saved" icon="copy-outline" label={t('reviewLine.alreadySaved')} />
    ),
    status === 'repeated' && (
      <Chip key="repeated" icon="copy-outline" label={t('reviewLine.repeated')} />
    ),
    definition?.customRange && <Chip key="custom" tone="accent" label={t('common.customValue')} />,
    isUnitDifferent && isIncluded && <VerdictChip key="unit" verdict="unit_differs" />,
    ...Object.entries(actions)
      .filter(([, action]) => action.isAvailable && action.isSuggested)
      .map(([actionName, { label, shortLabel = label, run }]) => (
        <Chip
          key={actionName}
          label={shortLabel}
          tone={actionName === 'skip' ? 'neutral' : 'accent'}
          accessibilityLabel={t('reviewLine.actionLabel', { action: label, name })}
          onPress={run}
        />
      )),
  ].filter(Boolean);
  return chips.length > 0 && <ChipRow>{chips}</ChipRow>;
}
