import type { ReactNode } from 'react';
import { View, YStack } from 'tamagui';
import { Card } from '../primitives/Card';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { TONES, type Tone } from '../theme/colors';
import { RADII } from '../theme/metrics';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  /** Replaces the icon. */
  illustration?: ReactNode;
  tone?: Tone;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon = 'file-tray-outline',
  illustration,
  tone = 'accent',
  children,
}: EmptyStateProps): ReactNode {
  const { color, surface } = TONES[tone];
  return (
    <Card px={22} pt={32} pb={22} gap="5">
      <YStack items="center" gap={10}>
        {illustration ?? (
          <View
            width={88}
            height={88}
            mb="1"
            items="center"
            justify="center"
            rounded={RADII.pill}
            bg={surface}
          >
            <Icon name={icon} size={38} color={color} />
          </View>
        )}
        <Text variant="title" headingLevel={2} align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </YStack>
      {children && <YStack gap={10}>{children}</YStack>}
    </Card>
  );
}
