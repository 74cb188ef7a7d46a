import { listEarlierOutOfRange } from '@venula/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { useEvaluatedRecord } from '../../data';
import { ListGroup, SectionLabel, TextButton } from '../../design-system';
import { useI18n } from '../../i18n';
import { ValueTrendRow } from './ValueTrendRow';

const COLLAPSED_ROW_COUNT = 3;

/** The values that the latest draw did not repeat and that were out of range before. */
export function EarlierOutOfRange(): ReactNode {
  const { t } = useI18n();
  const record = useEvaluatedRecord();
  const measurements = useMemo(() => listEarlierOutOfRange(record), [record]);
  const [isExpanded, setIsExpanded] = useState(false);
  if (measurements.length === 0) return null;

  const visibleMeasurements = isExpanded
    ? measurements
    : measurements.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = measurements.length - COLLAPSED_ROW_COUNT;
  const toggle = hiddenCount > 0 && (
    <TextButton
      label={
        isExpanded ? t('dashboard.showFewer') : t('dashboard.moreCount', { count: hiddenCount })
      }
      isSmall
      onPress={() => setIsExpanded(!isExpanded)}
    />
  );
  return (
    <>
      <SectionLabel label={t('dashboard.earlier')} action={toggle} />
      <ListGroup>
        {visibleMeasurements.map((latest) => (
          <ValueTrendRow key={latest.definition.id} latest={latest} />
        ))}
      </ListGroup>
    </>
  );
}
