import { createContext, use, useCallback, useRef, useState, type ReactNode } from 'react';
import { useI18n } from '../../i18n';
import { Button } from '../controls/Button';
import { Text } from '../primitives/Text';
import { Sheet } from './Sheet';

interface ConfirmRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Resolves to true if the user confirms, and to false if they cancel or dismiss the dialog. */
type RequestConfirmation = (request: ConfirmRequest) => Promise<boolean>;

interface ConfirmState {
  /** Outlives `isOpen`, so that the texts stay while the dialog closes. */
  request: ConfirmRequest | null;
  isOpen: boolean;
  requestConfirmation: RequestConfirmation;
  submitAnswer: (isConfirmed: boolean) => void;
}

export const ConfirmContext = createContext<RequestConfirmation | null>(null);

export function useConfirm(): RequestConfirmation {
  const requestConfirmation = use(ConfirmContext);
  if (requestConfirmation === null) throw new Error('useConfirm needs a DesignSystemProvider');
  return requestConfirmation;
}

export function useConfirmState(): ConfirmState {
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

  function submitAnswer(isConfirmed: boolean): void {
    setIsOpen(false);
    resolveRef.current?.(isConfirmed);
  }

  return { request, isOpen, requestConfirmation, submitAnswer };
}

export function ConfirmDialog({ state }: { state: ConfirmState }): ReactNode {
  const { t } = useI18n();
  const { request, isOpen, submitAnswer } = state;
  if (request === null) return null;

  const footer = (
    <>
      <Button
        label={request.confirmLabel}
        variant={request.isDestructive ? 'destructive' : 'primary'}
        onPress={() => submitAnswer(true)}
      />
      <Button
        label={request.cancelLabel ?? t('common.cancel')}
        variant="plain"
        onPress={() => submitAnswer(false)}
      />
    </>
  );
  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => submitAnswer(false)}
      title={request.title}
      footer={footer}
    >
      <Text color="textSecondary">{request.message}</Text>
    </Sheet>
  );
}
