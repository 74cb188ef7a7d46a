import type { ReactNode } from 'react';
import { useEvaluatedRecord, useProfile } from '../../data';
import { Card, IconTile, ListGroup, SectionLabel, Text, useLayout } from '../../design-system';
import { useI18n } from '../../i18n';
import { ValueTrendRow } from './ValueTrendRow';

export function PinnedValues(): ReactNode {
  const { t } = useI18n();
  const { hasTwoColumns } = useLayout();
  const { histories } = useEvaluatedRecord();
  const { pinnedLabValueIds } = useProfile();
  const measurements = pinnedLabValueIds.flatMap((id) => histories.get(id)?.at(-1) ?? []);
  return (
    <>
      <SectionLabel label={t('dashboard.pinned')} isOnGradient={hasTwoColumns} />
      {measurements.length === 0 ? (
        <Card flexDirection="row" items="center">
          <IconTile icon="bookmark-outline" />
          <Text color="textSecondary" style={{ flex: 1 }}>
            {t('dashboard.pinHint')}
          </Text>
        </Card>
      ) : (
        <ListGroup>
          {measurements.map((latest) => (
            <ValueTrendRow key={latest.definition.id} latest={latest} />
          ))}
        </ListGroup>
      )}
    </>
  );
}
