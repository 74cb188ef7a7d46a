import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsSheetOpen } from './useSheetStack';

/** Hides `children` from screen readers while a sheet is open. */
export function ViewBehindSheets({ children }: { children: ReactNode }): ReactNode {
  const isSheetOpen = useIsSheetOpen();
  return (
    // Without `collapsable`, each change of `aria-hidden` would re-parent the native views.
    <View style={{ flex: 1 }} collapsable={false} aria-hidden={isSheetOpen}>
      {children}
    </View>
  );
}
