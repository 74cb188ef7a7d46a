import { useEffect, type ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';
import { TextButton } from '../controls/TextButton';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { TONES } from '../theme/colors';
import { RADII } from '../theme/metrics';
import { announceMessage } from './announceMessage';

const VARIANTS = {
  info: { ...TONES.accent, icon: 'information-circle' },
  neutral: { ...TONES.neutral, icon: 'information-circle' },
  warning: { ...TONES.warning, icon: 'alert-circle' },
  error: { ...TONES.high, icon: 'alert-circle' },
} as const;

interface BannerProps {
  message: string;
  variant?: keyof typeof VARIANTS;
  title?: string;
  /** Replaces the variant's icon. Null shows none. */
  icon?: IconName | null;
  action?: { label: string; onPress: () => void };
}

export function Banner({ message, variant = 'info', title, icon, action }: BannerProps): ReactNode {
  const { color, surface, icon: defaultIcon } = VARIANTS[variant];
  const isError = variant === 'error';

  useEffect(() => {
    if (isError) announceMessage(message);
  }, [isError, message]);

  return (
    <XStack
      role={isError ? 'alert' : undefined}
      px="3"
      py={10}
      gap={10}
      rounded={RADII.field}
      bg={surface}
    >
      {icon !== null && <Icon name={icon ?? defaultIcon} color={color} />}
      <YStack flex={1} gap={2} justify="center">
        {title !== undefined && (
          <Text variant="control" color={color}>
            {title}
          </Text>
        )}
        <Text variant="notice" color={color}>
          {message}
        </Text>
        {action && (
          <XStack pt="1">
            <TextButton {...action} color={color} isSmall />
          </XStack>
        )}
      </YStack>
    </XStack>
  );
}
