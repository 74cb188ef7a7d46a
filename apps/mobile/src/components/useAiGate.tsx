import { useRef, useState, type ReactNode } from 'react';
import { useAiConsent } from '../data';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { AiConsentDialog } from './AiConsentDialog';

interface AiGate {
  /** Runs `action` at once with consent. Otherwise it opens the dialog and runs it on a grant. */
  runWithConsent: (action: () => void) => void;
  /** The screen renders it anywhere. */
  consentDialog: ReactNode;
}

/** Guards an entry point of an AI feature. */
export function useAiGate(): AiGate {
  const navigation = useAppNavigation();
  const { state } = useAiConsent();
  // `isAsking` is fixed on opening, so that an answer does not change the closing dialog.
  const [dialog, setDialog] = useState({ isOpen: false, isAsking: false });
  const pendingActionRef = useRef<() => void>(null);

  function runWithConsent(action: () => void): void {
    if (state === 'on') return action();
    pendingActionRef.current = action;
    setDialog({ isOpen: true, isAsking: state === 'neverAsked' });
  }

  function closeDialog(): void {
    pendingActionRef.current = null;
    setDialog((current) => ({ ...current, isOpen: false }));
  }

  function runPendingAction(): void {
    const action = pendingActionRef.current;
    closeDialog();
    action?.();
  }

  function openSettings(): void {
    closeDialog();
    navigation.popTo('Tabs', { screen: 'Settings' });
  }

  const consentDialog = (
    <AiConsentDialog
      {...dialog}
      onClose={closeDialog}
      onGranted={runPendingAction}
      onOpenSettings={openSettings}
    />
  );
  return { runWithConsent, consentDialog };
}
