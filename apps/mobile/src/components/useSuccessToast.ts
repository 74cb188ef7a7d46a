import { useToast } from '../design-system';
import { useServices } from '../ports/ServicesProvider';

/** Returns a function that confirms a save or a delete with a haptic and a toast. */
export function useSuccessToast(): (message: string) => void {
  const { device } = useServices();
  const showToast = useToast();
  return (message) => {
    device.playHaptic('success');
    showToast(message, 'success');
  };
}
