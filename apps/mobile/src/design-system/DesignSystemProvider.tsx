import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { TamaguiProvider } from 'tamagui';
import { ConfirmDialog } from './overlays/ConfirmDialog';
import { Toast } from './overlays/Toast';
import { ConfirmContext, useConfirmState } from './overlays/useConfirm';
import { SheetStackContext } from './overlays/useSheetStack';
import { ToastContext, useToastState } from './overlays/useToast';
import type { ColorScheme } from './theme/colors';
import { tamaguiConfig } from './theme/tamaguiConfig';

interface DesignSystemProviderProps {
  colorScheme: ColorScheme;
  children: ReactNode;
}

/** A sheet renders in Tamagui's portal, so it sees only the contexts above `TamaguiProvider`. */
export function DesignSystemProvider({
  colorScheme,
  children,
}: DesignSystemProviderProps): ReactNode {
  const sheetStack = useState<string[]>([]);
  const [openSheetIds] = sheetStack;
  const confirmState = useConfirmState();
  const { toast, showToast } = useToastState();

  return (
    <SheetStackContext value={sheetStack}>
      <ConfirmContext value={confirmState.requestConfirmation}>
        <ToastContext value={showToast}>
          <TamaguiProvider config={tamaguiConfig} defaultTheme={colorScheme}>
            {/* Without `collapsable`, each change of `aria-hidden` would re-parent the native views. */}
            <View style={{ flex: 1 }} collapsable={false} aria-hidden={openSheetIds.length > 0}>
              {children}
            </View>
            <ConfirmDialog state={confirmState} />
            {toast && <Toast {...toast} />}
          </TamaguiProvider>
        </ToastContext>
      </ConfirmContext>
    </SheetStackContext>
  );
}
