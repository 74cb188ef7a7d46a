import { useMemo, useState, type ReactNode } from 'react';
import { ConfirmContext, ConfirmStateContext, useConfirmState } from './useConfirm';
import { SheetStackContext } from './useSheetStack';
import { ToastContentContext, ToastContext, useToastState } from './useToast';

/** Holds the state of all overlays, so that a change renders its overlay and not `children`. */
export function OverlayStateProvider({ children }: { children: ReactNode }): ReactNode {
  const [openSheetIds, setOpenSheetIds] = useState<string[]>([]);
  const sheetStack = useMemo(() => ({ openSheetIds, setOpenSheetIds }), [openSheetIds]);
  const { confirmState, requestConfirmation } = useConfirmState();
  const { toast, showToast } = useToastState();

  return (
    <SheetStackContext value={sheetStack}>
      <ConfirmContext value={requestConfirmation}>
        <ConfirmStateContext value={confirmState}>
          <ToastContext value={showToast}>
            <ToastContentContext value={toast}>{children}</ToastContentContext>
          </ToastContext>
        </ConfirmStateContext>
      </ConfirmContext>
    </SheetStackContext>
  );
}
