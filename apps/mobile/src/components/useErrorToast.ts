import { useToast } from '../design-system';
import { useErrorMessage } from './useErrorMessage';

/** Returns a rejection handler for an action that has no form to show its error in. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return (error) => showToast(getErrorMessage(error), 'error');
}
