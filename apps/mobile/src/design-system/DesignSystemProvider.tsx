import { useState, type ReactNode } from 'react';
import { TamaguiProvider, View } from 'tamagui';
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
            <View flex={1} bg="background" aria-hidden={openSheetCount > 0}>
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
