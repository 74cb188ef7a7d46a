import {
  getLocalDate,
  isOutOfRange,
  selectContextForDate,
  type EvaluatedDraw,
  type IsoDate,
  type Measurement,
  type Summary,
} from '@venula/domain';
import type { ReactNode } from 'react';
import { ContextChips } from '../../components/ContextChips';
import { useLabValueName } from '../../components/useLabValueName';
import { VerdictChip } from '../../components/VerdictChip';
import { useContextEntries } from '../../data';
import { Card, ChipRow, Divider, Footnote, Text, YStack } from '../../design-system';
import { useI18n } from '../../i18n';
import { parseSummaryText } from './parseSummaryText';
import { SummarySectionView } from './SummarySectionView';

const GENERATOR_ICONS = { language_model: 'sparkles-outline', rules: 'book-outline' } as const;

function OutOfRangeChips({ measurements }: { measurements: Measurement[] }): ReactNode {
  const getName = useLabValueName();
  const outOfRange = measurements.filter(({ verdict }) => isOutOfRange(verdict));
  if (outOfRange.length === 0) return null;
  return (
    <ChipRow>
      {outOfRange.map(({ result, definition, verdict }) => (
        <VerdictChip key={result.id} verdict={verdict} name={getName(definition.id)} />
      ))}
    </ChipRow>
  );
}

function ContextOnDate({ date }: { date: IsoDate }): ReactNode {
  const { t } = useI18n();
  const entries = selectContextForDate(useContextEntries(), date);
  if (entries.length === 0) return null;
  return (
    <YStack gap={10}>
      <Text variant="label" color="textTertiary" headingLevel={2}>
        {t('context.onDate')}
      </Text>
      <ContextChips entries={entries} />
    </YStack>
  );
}

export function SummaryCard({
  summary,
  evaluatedDraw,
}: {
  summary: Summary;
  evaluatedDraw: EvaluatedDraw;
}): ReactNode {
  const { t, formatDate } = useI18n();
  const date = formatDate(getLocalDate(new Date(summary.createdAt)), 'medium');
  return (
    <Card gap="5">
      {parseSummaryText(summary.text).map((section, index) => (
        <SummarySectionView key={index} section={section}>
          {index === 0 && <OutOfRangeChips measurements={evaluatedDraw.measurements} />}
        </SummarySectionView>
      ))}
      <ContextOnDate date={evaluatedDraw.draw.date} />
      <YStack gap="3">
        <Divider />
        <Footnote
          icon={GENERATOR_ICONS[summary.generator]}
          text={t(`summary.generator.${summary.generator}`, { date })}
        />
      </YStack>
    </Card>
  );
}
