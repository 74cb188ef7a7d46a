import { createContext, use, useCallback, useMemo, useRef, useState } from 'react';

interface ConfirmRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Makes the cancel button the primary one, for a confirmation that overrides a warning. */
  isCancelPreferred?: boolean;
}

/** Resolves to true if the user confirms, and to false if they cancel or dismiss the dialog. */
type RequestConfirmation = (request: ConfirmRequest) => Promise<boolean>;

interface ConfirmState {
  /** Outlives `isOpen`, so that the texts stay while the dialog closes. */
  request: ConfirmRequest;
  isOpen: boolean;
  submitAnswer: (isConfirmed: boolean) => void;
}

export const ConfirmContext = createContext<RequestConfirmation | null>(null);
/** Null until the first request. */
export const ConfirmStateContext = createContext<ConfirmState | null>(null);

export function useConfirm(): RequestConfirmation {
  const requestConfirmation = use(ConfirmContext);
  if (requestConfirmation === null) throw new Error('useConfirm needs a DesignSystemProvider');
  return requestConfirmation;
}

export function useConfirmState(): {
  confirmState: ConfirmState | null;
  requestConfirmation: RequestConfirmation;
} {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(null);

  const requestConfirmation = useCallback((nextRequest: ConfirmRequest) => {
    resolveRef.current?.(false);
    setRequest(nextRequest);
    setIsOpen(true);
    return new Promise<boolean>((resolve) => {
      resolveRef.current = resolve;
    });
  }, []);

  const confirmState = useMemo(() => {
    function submitAnswer(isConfirmed: boolean): void {
      setIsOpen(false);
      resolveRef.current?.(isConfirmed);
    }
    return request && { request, isOpen, submitAnswer };
  }, [request, isOpen]);

  return { confirmState, requestConfirmation };
}
