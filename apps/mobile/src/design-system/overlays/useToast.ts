import { createContext, use, useCallback, useEffect, useState } from 'react';
import { announceMessage } from '../feedback/announceMessage';

const DURATIONS_MS = { success: 2500, error: 6000 };

interface ToastContent {
  message: string;
  variant: keyof typeof DURATIONS_MS;
}

type ShowToast = (message: string, variant?: ToastContent['variant']) => void;

export const ToastContext = createContext<ShowToast | null>(null);
export const ToastContentContext = createContext<ToastContent | null>(null);

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (showToast === null) throw new Error('useToast needs a DesignSystemProvider');
  return showToast;
}

export function useToastState(): { toast: ToastContent | null; showToast: ShowToast } {
  const [toast, setToast] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (toast === null) return;
    announceMessage(toast.message);
    const timer = setTimeout(() => setToast(null), DURATIONS_MS[toast.variant]);
    return () => clearTimeout(timer);
  }, [toast]);

  const showToast = useCallback<ShowToast>(
    (message, variant = 'success') => setToast({ message, variant }),
    [],
  );
  return { toast, showToast };
}
