import type { ReactNode } from 'react';
import { XStack } from 'tamagui';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { FIELD_HEIGHT } from '../theme/metrics';

interface ActionRowProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
}

/** A row that acts rather than navigates, such as "Sign out" or "Add a value". */
export function ActionRow({
  label,
  icon,
  onPress,
  isDestructive = false,
}: ActionRowProps): ReactNode {
  const color = isDestructive ? 'high' : 'accent';
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <XStack minH={FIELD_HEIGHT} py="3" gap={10} items="center">
        <Icon name={icon} size={21} color={color} />
        <Text variant="bodyStrong" color={color} style={{ flex: 1 }}>
          {label}
        </Text>
      </XStack>
    </Touchable>
  );
}
