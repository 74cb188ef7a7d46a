import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { XStack } from 'tamagui';
import { useI18n } from '../../i18n';
import { useColors } from '../theme/useColors';
import { Text } from './Text';

const DROP_PATH = 'M12 1.5C9.2 5.6 3.9 10.4 3.9 15a8.1 8.1 0 0 0 16.2 0c0-4.6-5.3-9.4-8.1-13.5Z';
const CHECK_PATH = 'm7.9 14.4 3.1 3.8 5.2-7';

/** The drop with a check mark, beside the app's name. */
export function Logo({ isLarge = false }: { isLarge?: boolean }): ReactNode {
  const { t } = useI18n();
  const colors = useColors();
  const size = isLarge ? 40 : 28;
  return (
    <XStack items="center" gap={isLarge ? 7 : 6}>
      <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
        <Path d={DROP_PATH} fill={colors.accent} />
        <Path
          d={CHECK_PATH}
          fill="none"
          stroke={colors.onAccent}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <Text variant={isLarge ? 'display' : 'title'} headingLevel={1}>
        {t('common.appName')}
      </Text>
    </XStack>
  );
}
