import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { announceMessage } from '../feedback/announceMessage';
import { Text } from '../primitives/Text';
import { FIELD_HEIGHT, RADII } from '../theme/metrics';
import { useColors } from '../theme/useColors';

const styles = StyleSheet.create({
  frame: { gap: 6 },
  box: {
    minHeight: FIELD_HEIGHT,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: RADII.field,
    borderWidth: 2,
  },
});

export interface FieldProps {
  /** Shown above the field, and its accessible name. */
  label: string;
  isLabelHidden?: boolean;
  /** Shown beneath the field while it has no error. */
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message: string }): ReactNode {
  useEffect(() => announceMessage(message), [message]);
  return (
    <Text variant="notice" color="high" role="alert">
      {message}
    </Text>
  );
}

/** Puts the label above a control and its hint or error beneath it. */
export function FieldFrame({
  label,
  isLabelHidden = false,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View style={styles.frame}>
      {!isLabelHidden && (
        <Text variant="small" color="textSecondary" aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && hint !== undefined && (
        <Text variant="small" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

interface FieldBoxProps {
  isFocused?: boolean;
  isInvalid?: boolean;
  children: ReactNode;
}

export function FieldBox({
  isFocused = false,
  isInvalid = false,
  children,
}: FieldBoxProps): ReactNode {
  const colors = useColors();
  const validBorderColor = isFocused ? colors.accent : colors.surfaceMuted;
  const borderColor = isInvalid ? colors.high : validBorderColor;
  return (
    <View style={[styles.box, { backgroundColor: colors.surfaceMuted, borderColor }]}>
      {children}
    </View>
  );
}
