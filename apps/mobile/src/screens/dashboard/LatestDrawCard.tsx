import { isOutOfRange, type EvaluatedDraw } from '@venula/domain';
import type { ReactNode } from 'react';
import { SummaryButton } from '../../components/SummaryButton';
import { useLabValueName } from '../../components/useLabValueName';
import { VerdictChip } from '../../components/VerdictChip';
import { Card, Chip, ChipRow, Icon, Text, Touchable, XStack, YStack } from '../../design-system';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getCountTexts } from './countTexts';
import { VerdictRing } from './VerdictRing';

const MAX_CHIP_COUNT = 6;

export function LatestDrawCard({ evaluatedDraw }: { evaluatedDraw: EvaluatedDraw }): ReactNode {
  const { draw, measurements, counts } = evaluatedDraw;
  const { t } = useI18n();
  const navigation = useAppNavigation();
  const getLabValueName = useLabValueName();
  const { headline, details } = getCountTexts(counts, t);
  const outOfRange = measurements.filter(({ verdict }) => isOutOfRange(verdict));
  const hiddenCount = outOfRange.length - MAX_CHIP_COUNT;

  function openDraw(): void {
    navigation.navigate('DrawDetail', { drawId: draw.id });
  }

  return (
    <Card gap={14}>
      <Touchable accessibilityHint={t('dashboard.openDraw')} onPress={openDraw}>
        <XStack gap={14} items="center">
          <VerdictRing counts={counts} />
          <YStack flex={1} gap={2}>
            <Text variant="subtitle">{headline}</Text>
            {details.length > 0 && (
              <Text variant="small" color="textSecondary">
                {details.join(' · ')}
              </Text>
            )}
          </YStack>
          <Icon name="chevron-forward" size={17} />
        </XStack>
      </Touchable>
      {outOfRange.length > 0 && (
        <ChipRow>
          {outOfRange.slice(0, MAX_CHIP_COUNT).map(({ result, definition, verdict }) => (
            <VerdictChip
              key={result.id}
              verdict={verdict}
              name={getLabValueName(definition.id)}
              onPress={() => navigation.navigate('Trend', { labValueId: definition.id })}
            />
          ))}
          {hiddenCount > 0 && (
            <Chip label={t('dashboard.moreCount', { count: hiddenCount })} onPress={openDraw} />
          )}
        </ChipRow>
      )}
      {measurements.length > 0 && <SummaryButton drawId={draw.id} isCompact />}
    </Card>
  );
}
