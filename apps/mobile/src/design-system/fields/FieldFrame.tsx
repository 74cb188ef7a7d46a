import { useEffect, type ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';
import { announceMessage } from '../feedback/announceMessage';
import { Text } from '../primitives/Text';
import { FIELD_HEIGHT, RADII } from '../theme/metrics';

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
    <YStack gap={6}>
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
    </YStack>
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
  const validBorderColor = isFocused ? 'accent' : 'surfaceMuted';
  return (
    <XStack
      minH={FIELD_HEIGHT}
      px="3"
      gap="2"
      items="center"
      rounded={RADII.field}
      bg="surfaceMuted"
      borderWidth={2}
      borderColor={isInvalid ? 'high' : validBorderColor}
    >
      {children}
    </XStack>
  );
}
