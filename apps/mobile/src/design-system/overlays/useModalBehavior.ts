import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  type Dispatch,
  type SetStateAction,
} from 'react';
import { BackHandler, Platform } from 'react-native';

/** Updates the number of open sheets. The screens behind them are hidden from screen readers. */
export const OpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** While `isOpen`, makes the screens behind inert and routes Android's back button to `onClose`. */
export function useModalBehavior(isOpen: boolean, onClose: () => void): void {
  const setOpenSheetCount = use(OpenSheetCountContext);
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!isOpen) return;
    setOpenSheetCount?.((count) => count + 1);
    const subscription =
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', handleBackPress)
        : null;
    return () => {
      setOpenSheetCount?.((count) => count - 1);
      subscription?.remove();
    };
  }, [isOpen, setOpenSheetCount]);
}
