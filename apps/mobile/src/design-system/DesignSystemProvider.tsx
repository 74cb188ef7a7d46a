import type { ReactNode } from 'react';
import { TamaguiProvider } from 'tamagui';
import { ConfirmDialog } from './overlays/ConfirmDialog';
import { OverlayStateProvider } from './overlays/OverlayStateProvider';
import { Toast } from './overlays/Toast';
import { ViewBehindSheets } from './overlays/ViewBehindSheets';
import type { ColorScheme } from './theme/colors';
import { tamaguiConfig } from './theme/tamaguiConfig';
import { ColorSchemeContext } from './theme/useColors';

interface DesignSystemProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

/** A sheet renders in Tamagui's portal, so it sees only the contexts above `TamaguiProvider`. */
export function DesignSystemProvider({
  colorScheme,
  children,
}: DesignSystemProviderProps): ReactNode {
  return (
    <ColorSchemeContext value={colorScheme}>
      <OverlayStateProvider>
        <TamaguiProvider config={tamaguiConfig} defaultTheme={colorScheme}>
          <ViewBehindSheets>{children}</ViewBehindSheets>
          <ConfirmDialog />
          <Toast />
        </TamaguiProvider>
      </OverlayStateProvider>
    </ColorSchemeContext>
  );
}
