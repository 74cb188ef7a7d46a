import type { EvaluatedDraw } from '@venula/domain';
import type { ReactNode } from 'react';
import { Button, EmptyState } from '../../design-system';
import { useI18n } from '../../i18n';

interface NoResultsProps {
  evaluatedDraw: EvaluatedDraw;
  onAddValues: () => void;
}

/** Explains an empty list: the draw has no values, or none passes the out-of-range filter. */
export function NoResults({ evaluatedDraw, onAddValues }: NoResultsProps): ReactNode {
  const { t } = useI18n();
  const { measurements, counts } = evaluatedDraw;

  if (measurements.length === 0) {
    return (
      <EmptyState
        icon="flask-outline"
        title={t('draws.noValues.title')}
        message={t('draws.noValues.message')}
      >
        <Button label={t('draws.noValues.add')} icon="add" onPress={onAddValues} />
      </EmptyState>
    );
  }
  if (counts.notAssessed > 0) {
    return (
      <EmptyState
        icon="help-circle-outline"
        tone="neutral"
        title={t('draws.noneOutOfRange.partialTitle')}
        message={t('draws.noneOutOfRange.partialMessage', { count: counts.notAssessed })}
      />
    );
  }
  return (
    <EmptyState
      icon="checkmark-circle-outline"
      tone="inRange"
      title={t('draws.noneOutOfRange.title')}
      message={t('draws.noneOutOfRange.message')}
    />
  );
}
