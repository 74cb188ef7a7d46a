import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { TamaguiProvider } from 'tamagui';
import { ConfirmContext, ConfirmDialog, useConfirmState } from './overlays/ConfirmDialog';
import { Toast, ToastContext, useToastState } from './overlays/Toast';
import { OpenSheetCountContext } from './overlays/useModalBehavior';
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
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const confirmState = useConfirmState();
  const { toast, showToast } = useToastState();

  return (
    <OpenSheetCountContext value={setOpenSheetCount}>
      <ConfirmContext value={confirmState.requestConfirmation}>
        <ToastContext value={showToast}>
          <TamaguiProvider config={tamaguiConfig} defaultTheme={colorScheme}>
            {/* Without `collapsable`, each change of `aria-hidden` would re-parent the native views. */}
            <View style={{ flex: 1 }} collapsable={false} aria-hidden={openSheetCount > 0}>
              {children}
            </View>
            <ConfirmDialog state={confirmState} />
            {toast && <Toast {...toast} />}
          </TamaguiProvider>
        </ToastContext>
      </ConfirmContext>
    </OpenSheetCountContext>
  );
}
