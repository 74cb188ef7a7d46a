import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../primitives/Text';

interface SectionLabelProps {
  label: string;
  action?: ReactNode;
  /** Adds the spacing that a virtualised list, which has no gap between items, lacks. */
  isListItem?: boolean;
  /** The muted colour lacks contrast on the header gradient. */
  isOnGradient?: boolean;
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
  },
  inStack: { paddingTop: 8, marginBottom: -2 },
  inList: { paddingTop: 20, paddingBottom: 10 },
  label: { flexShrink: 1 },
});

export function SectionLabel({
  label,
  action,
  isListItem = false,
  isOnGradient = false,
}: SectionLabelProps): ReactNode {
  return (
    <View style={[styles.row, isListItem ? styles.inList : styles.inStack]}>
      <Text
        variant="label"
        color={isOnGradient ? 'textPrimary' : 'textTertiary'}
        headingLevel={2}
        style={styles.label}
      >
        {label}
      </Text>
      {action}
    </View>
  );
}
