import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { Fade } from '../primitives/Fade';
import { useColors } from '../theme/useColors';

const GRADIENT_HEIGHT = 420;

export function HeaderGradient({ isVisible }: { isVisible: boolean }): ReactNode {
  const { headerGradient } = useColors();
  return (
    <Fade isVisible={isVisible} style={{ position: 'absolute', top: 0, left: 0, right: 0 }}>
      <LinearGradient
        colors={[`${headerGradient}80`, `${headerGradient}00`]}
        style={{ height: GRADIENT_HEIGHT }}
      />
    </Fade>
  );
}
