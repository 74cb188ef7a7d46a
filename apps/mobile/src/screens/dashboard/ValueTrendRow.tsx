import type { Measurement } from '@venula/domain';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { describeMeasurement } from '../../components/measurementText';
import { ResultValue } from '../../components/ResultValue';
import { Sparkline } from '../../components/Sparkline';
import { useLabValueName } from '../../components/useLabValueName';
import { VerdictChip } from '../../components/VerdictChip';
import { useEvaluatedRecord } from '../../data';
import { Text, Touchable, useLayout, XStack, YStack } from '../../design-system';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const SPARKLINE_WINDOW_RATIO = 0.36;
const MAX_SPARKLINE_WIDTH = 160;

/** The latest result of a lab value with its sparkline. It opens the trend. */
export function ValueTrendRow({ latest }: { latest: Measurement }): ReactNode {
  const { result, definition, verdict, draw } = latest;
  const localization = useI18n();
  const navigation = useAppNavigation();
  const { isTextLarge } = useLayout();
  const { width } = useWindowDimensions();
  const history = useEvaluatedRecord().histories.get(definition.id) ?? [];
  const getLabValueName = useLabValueName();
  const name = getLabValueName(definition.id);

  return (
    <Touchable
      aria-label={`${name}, ${describeMeasurement(latest, localization)}`}
      onPress={() => navigation.navigate('Trend', { labValueId: definition.id })}
    >
      <XStack
        py="3"
        gap="3"
        flexDirection={isTextLarge ? 'column' : 'row'}
        items={isTextLarge ? 'flex-start' : 'center'}
      >
        <YStack flex={isTextLarge ? undefined : 1} gap={3} items="flex-start">
          <Text variant="notice" color="textSecondary">
            {name}
          </Text>
          <ResultValue result={result} definition={definition} />
          <VerdictChip verdict={verdict} />
        </YStack>
        <YStack items="flex-end" gap={2}>
          <Sparkline
            history={history}
            width={Math.min(Math.round(width * SPARKLINE_WINDOW_RATIO), MAX_SPARKLINE_WIDTH)}
          />
          <Text variant="caption" color="textTertiary">
            {localization.formatDate(draw.date, 'medium')}
          </Text>
        </YStack>
      </XStack>
    </Touchable>
  );
}
