import type { ReactNode } from 'react';
import { View } from 'tamagui';
import { RADII } from '../theme/metrics';
import { Divider } from './Divider';

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Offset and inset so that it falls below the last row and not on the row above it. */
const BOTTOM_SHADOW = '0 9px 12px -4px rgba(18, 38, 63, 0.06)';

/** One item of a virtualised list. Adjacent items join to look like a `ListGroup`. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps): ReactNode {
  const topRadius = isFirst ? RADII.card : 0;
  const bottomRadius = isLast ? RADII.card : 0;
  return (
    <View
      px="4"
      bg="surface"
      borderTopLeftRadius={topRadius}
      borderTopRightRadius={topRadius}
      borderBottomLeftRadius={bottomRadius}
      borderBottomRightRadius={bottomRadius}
      boxShadow={isLast ? BOTTOM_SHADOW : undefined}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
