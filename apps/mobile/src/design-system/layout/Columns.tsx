import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';
import { SCREEN_GAP, SCREEN_MARGIN } from '../theme/metrics';
import { useLayout } from './useLayout';

/** Two columns on a tablet, in a screen with `isWide`. On a phone `end` follows beneath `start`. */
export function Columns({ start, end }: { start: ReactNode; end: ReactNode }): ReactNode {
  const { hasTwoColumns } = useLayout();
  const flex = hasTwoColumns ? 1 : undefined;
  return (
    <XStack
      flexDirection={hasTwoColumns ? 'row' : 'column'}
      gap={hasTwoColumns ? SCREEN_MARGIN : SCREEN_GAP}
    >
      <YStack flex={flex} gap={SCREEN_GAP}>
        {start}
      </YStack>
      <YStack flex={flex} gap={SCREEN_GAP}>
        {end}
      </YStack>
    </XStack>
  );
}
