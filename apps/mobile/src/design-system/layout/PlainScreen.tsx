import { useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { View } from 'tamagui';
import { SCREEN_MARGIN } from '../theme/metrics';
import { HeaderGradient } from './HeaderGradient';
import { ScreenBody } from './ScreenBody';
import { useSidePadding } from './useLayout';

/** The scaffold of a screen without a bar, such as the welcome screen. */
export function PlainScreen({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const side = useSidePadding({});
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <View role="main" flex={1} pt={insets.top} bg="background">
      <HeaderGradient isVisible={!isScrolled} />
      <ScreenBody
        padding={{ top: SCREEN_MARGIN, bottom: insets.bottom + SCREEN_MARGIN, side }}
        onScrolledChange={setIsScrolled}
      >
        {children}
      </ScreenBody>
    </View>
  );
}
