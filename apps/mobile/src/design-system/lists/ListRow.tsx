import type { ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';
import { Icon, type IconName } from '../primitives/Icon';
import { IconTile } from '../primitives/IconTile';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import type { Tone } from '../theme/colors';
import { BUTTON_HEIGHT } from '../theme/metrics';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconTone?: Tone;
  /** The current setting, shown before the chevron. */
  value?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** Shown beneath the title and the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  /** Replaces the row's texts for screen readers. */
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconTone,
  value,
  trailing,
  children,
  onPress,
  accessibilityLabel,
}: ListRowProps): ReactNode {
  const row = (
    <XStack minH={BUTTON_HEIGHT} py="3" gap="3" items="center">
      {icon && <IconTile icon={icon} tone={iconTone} />}
      <YStack flex={1} gap={1}>
        <Text variant="heading">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="small" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {children}
      </YStack>
      {value !== undefined && (
        <Text color="textSecondary" align="right" style={{ maxWidth: '40%' }}>
          {value}
        </Text>
      )}
      {trailing ?? (onPress && <Icon name="chevron-forward" size={17} />)}
    </XStack>
  );
  if (onPress === undefined) return row;
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress}>
      {row}
    </Touchable>
  );
}
