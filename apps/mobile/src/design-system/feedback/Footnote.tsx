import type { ReactNode } from 'react';
import { XStack } from 'tamagui';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';

interface FootnoteProps {
  icon: IconName;
  text: string;
  isCentered?: boolean;
}

export function Footnote({ icon, text, isCentered = false }: FootnoteProps): ReactNode {
  return (
    <XStack px="1" gap={isCentered ? 6 : 8} justify={isCentered ? 'center' : 'flex-start'}>
      <Icon name={icon} size={17} />
      <Text variant="small" color="textSecondary" style={{ flexShrink: 1 }}>
        {text}
      </Text>
    </XStack>
  );
}
