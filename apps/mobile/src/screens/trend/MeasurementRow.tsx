import type { Measurement } from '@venula/domain';
import type { ReactNode } from 'react';
import { describeMeasurement, describeOriginal } from '../../components/measurementText';
import { ResultValue } from '../../components/ResultValue';
import { VerdictChip } from '../../components/VerdictChip';
import { Text, Touchable, View, XStack, YStack } from '../../design-system';
import { useI18n } from '../../i18n';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Fits the "In range" chip in every language, so that the numbers of most rows line up. */
const VERDICT_COLUMN_WIDTH = 106;

/** One line of the chart's text alternative. It opens the draw. */
export function MeasurementRow({ measurement }: { measurement: Measurement }): ReactNode {
  const { result, definition, verdict, draw } = measurement;
  const localization = useI18n();
  const navigation = useAppNavigation();
  const originalText = describeOriginal(result, localization);
  const description = describeMeasurement(measurement, localization);
  return (
    <Touchable
      aria-label={originalText === null ? description : `${description}, ${originalText}`}
      onPress={() => navigation.navigate('DrawDetail', { drawId: draw.id })}
    >
      <YStack py={13} gap={2}>
        {/* The source order is that of the label. The date shows on the left, or above if the row wraps. */}
        <XStack
          flexDirection="row-reverse"
          flexWrap="wrap-reverse"
          columnGap="2"
          rowGap="1"
          items="center"
        >
          <XStack shrink={1} flexWrap="wrap" columnGap="2" items="center" justify="flex-end">
            <ResultValue result={result} definition={definition} />
            <View minW={VERDICT_COLUMN_WIDTH} items="flex-end">
              <VerdictChip verdict={verdict} />
            </View>
          </XStack>
          <Text grow={1}>{localization.formatDate(draw.date, 'medium')}</Text>
        </XStack>
        {originalText !== null && (
          <Text variant="small" color="textSecondary">
            {originalText}
          </Text>
        )}
      </YStack>
    </Touchable>
  );
}
