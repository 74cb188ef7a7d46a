import type { Measurement } from '@venula/domain';
import type { ReactNode } from 'react';
import { ReferenceBar } from '../../components/ReferenceBar';
import { ResultValue } from '../../components/ResultValue';
import { Sparkline } from '../../components/Sparkline';
import { useLabValueName } from '../../components/useLabValueName';
import { VerdictChip } from '../../components/VerdictChip';
import { Card, Text, XStack, YStack } from '../../design-system';
import { useI18n } from '../../i18n';
import { FERRITIN_HISTORY, HAEMOGLOBIN_HISTORY } from './exampleHistories';

function Reading({ measurement }: { measurement: Measurement }): ReactNode {
  const { result, definition, verdict } = measurement;
  return (
    <>
      <ResultValue result={result} definition={definition} />
      <VerdictChip verdict={verdict} />
    </>
  );
}

/** The illustration of the welcome screen. `isCompact` leaves out the trend card. */
export function ExampleCards({ isCompact }: { isCompact: boolean }): ReactNode {
  const { t } = useI18n();
  const getName = useLabValueName();
  const haemoglobin = HAEMOGLOBIN_HISTORY.at(-1);
  const ferritin = FERRITIN_HISTORY.at(-1);

  return (
    <YStack aria-hidden width="100%" maxW={380} self="center" px="3" gap="6">
      {haemoglobin && (
        <Card rotate="-3deg" py="3" gap="1">
          <XStack gap="2">
            <YStack flex={1}>
              <Text variant="heading">{getName(haemoglobin.definition.id)}</Text>
              <Text variant="small" color="textSecondary">
                {t('auth.welcome.exampleCaption')}
              </Text>
            </YStack>
            <YStack items="flex-end" gap={2}>
              <Reading measurement={haemoglobin} />
            </YStack>
          </XStack>
          <ReferenceBar range={haemoglobin.range} measurement={haemoglobin} />
        </Card>
      )}
      {ferritin && !isCompact && (
        <Card rotate="2deg" py="3">
          <XStack items="center" gap="2">
            <YStack flex={1} items="flex-start" gap={2}>
              <Text variant="small" color="textSecondary">
                {getName(ferritin.definition.id)}
              </Text>
              <Reading measurement={ferritin} />
            </YStack>
            <Sparkline history={FERRITIN_HISTORY} width={140} />
          </XStack>
        </Card>
      )}
    </YStack>
  );
}
