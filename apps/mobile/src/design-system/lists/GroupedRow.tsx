import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../theme/metrics';
import { useColors } from '../theme/useColors';
import { Divider } from './Divider';

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16 },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    // Offset and inset so that it falls below the last row and not on the row above it.
    boxShadow: '0 9px 12px -4px rgba(18, 38, 63, 0.06)',
  },
});

/** One item of a virtualised list. Adjacent items join to look like a `ListGroup`. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps): ReactNode {
  const backgroundColor = useColors().surface;
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last, { backgroundColor }]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
