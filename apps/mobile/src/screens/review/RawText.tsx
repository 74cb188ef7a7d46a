import type { ReactNode } from 'react';
import { Text, View } from '../../design-system';

const RADIUS = 8;

/** A line as the document prints it. */
export function RawText({
  text,
  maxLineCount,
}: {
  text: string;
  maxLineCount?: number;
}): ReactNode {
  return (
    <View px="2" py={5} rounded={RADIUS} bg="background">
      <Text variant="mono" color="textSecondary" numberOfLines={maxLineCount}>
        {text}
      </Text>
    </View>
  );
}
