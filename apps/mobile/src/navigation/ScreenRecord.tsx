import { useNavigationState, useRoute } from '@react-navigation/native';
import { createContext, use, type ReactNode } from 'react';
import { RetainedRecordProvider } from '../data';

/** The key of the stack screen on which the last swipe back started. */
export const SwipedRouteKeyContext = createContext<string | null>(null);

/**
 * Passes changes of the record to a screen only while its navigator shows it: while it is the
 * current screen, or a swipe back reveals it. A hidden screen is updated when it is shown again.
 */
export function ScreenRecord({ children }: { children: ReactNode }): ReactNode {
  const { key } = useRoute();
  const swipedRouteKey = use(SwipedRouteKeyContext);
  const isShown = useNavigationState(({ routes, index }) => {
    const currentKey = routes[index]?.key;
    const isRevealed = currentKey === swipedRouteKey && routes[index - 1]?.key === key;
    return currentKey === key || isRevealed;
  });
  return <RetainedRecordProvider isLive={isShown}>{children}</RetainedRecordProvider>;
}
