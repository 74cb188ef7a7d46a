import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Icon, RADII, Text, Touchable, YStack } from '../design-system';
import { useI18n } from '../i18n';
import type { TabParamList } from './routes';

const TAB_ICONS = {
  Dashboard: 'home',
  Draws: 'water',
  Catalogue: 'book',
  Context: 'leaf',
  Settings: 'settings',
} as const;

const NARROW_WINDOW_WIDTH = 360;

interface TabButtonProps {
  name: keyof TabParamList;
  isSelected: boolean;
  isInRail: boolean;
  onPress: () => void;
}

export function TabButton({ name, isSelected, isInRail, onPress }: TabButtonProps): ReactNode {
  const { t } = useI18n();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  const label = t(`common.tabs.${name}`);
  const color = isSelected ? 'accent' : 'textSecondary';
  const icon = TAB_ICONS[name];

  return (
    // Each tab grows from the width of its label, so that "Einstellungen" fits at 320 pt.
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      // The label does not grow with the text size, so iOS magnifies it on a long press.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={{ flexGrow: isInRail ? 0 : 1 }}
    >
      <YStack
        grow={1}
        minW={44}
        px={isNarrow ? 3 : 5}
        py={isInRail ? 10 : 0}
        gap={2}
        items="center"
        justify="center"
        rounded={isInRail ? RADII.button : RADII.pill}
        bg={isSelected ? 'accentSurface' : undefined}
      >
        <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
        <Text variant="tab" color={color} style={{ fontSize: isNarrow ? 10 : 11 }}>
          {label}
        </Text>
      </YStack>
    </Touchable>
  );
}
