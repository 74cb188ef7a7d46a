import type { ReactNode } from 'react';
import { Touchable } from '../../design-system';

interface TouchExtensionProps {
  onPress: () => void;
  children: ReactNode;
}

/**
 * Makes a graphic beside a button act like that button. It cannot be inside the button, whose
 * accessible name must repeat all of its visible text (WCAG 2.5.3).
 */
export function TouchExtension({ onPress, children }: TouchExtensionProps): ReactNode {
  return (
    <Touchable role="none" accessible={false} tabIndex={-1} aria-hidden onPress={onPress}>
      {children}
    </Touchable>
  );
}
