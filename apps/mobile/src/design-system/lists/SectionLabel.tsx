import type { ReactNode } from 'react';
import { XStack } from 'tamagui';
import { Text } from '../primitives/Text';

interface SectionLabelProps {
  label: string;
  action?: ReactNode;
  /** Adds the spacing that a virtualised list, which has no gap between items, lacks. */
  isListItem?: boolean;
  /** The muted colour lacks contrast on the header gradient. */
  isOnGradient?: boolean;
}

export function SectionLabel({
  label,
  action,
  isListItem = false,
  isOnGradient = false,
}: SectionLabelProps): ReactNode {
  return (
    <XStack
      px="1"
      pt={isListItem ? 20 : 8}
      pb={isListItem ? 10 : 0}
      mb={isListItem ? 0 : -2}
      gap="3"
      items="center"
      justify="space-between"
    >
      <Text
        variant="label"
        color={isOnGradient ? 'textPrimary' : 'textTertiary'}
        headingLevel={2}
        shrink={1}
      >
        {label}
      </Text>
      {action}
    </XStack>
  );
}
