import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FONT_FAMILIES } from '../theme/typography';
import { NumberKeys } from './NumberKeys';
import { TextField, type TextFieldProps } from './TextField';

const MAX_NUMBER_LENGTH = 24;

export interface NumberFieldProps extends TextFieldProps {
  hasComparatorKeys?: boolean;
  hasMinusKey?: boolean;
  /** Right-aligned and without a visible label, for a row of a list. */
  isCompact?: boolean;
}

const styles = StyleSheet.create({
  stack: { gap: 8 },
  number: { fontFamily: FONT_FAMILIES.semibold, fontVariant: ['tabular-nums'] },
  compact: { fontFamily: FONT_FAMILIES.bold, fontSize: 18, textAlign: 'right' },
});

/** Holds the text as typed. The schemas in `numberSchemas.ts` turn it into a number. */
export function NumberField({
  hasComparatorKeys,
  hasMinusKey,
  isCompact = false,
  ...props
}: NumberFieldProps): ReactNode {
  return (
    <View style={styles.stack}>
      <TextField
        inputMode="decimal"
        autoCorrect={false}
        maxLength={MAX_NUMBER_LENGTH}
        isLabelHidden={isCompact}
        style={[styles.number, isCompact && styles.compact]}
        {...props}
      />
      {(hasComparatorKeys || hasMinusKey) && (
        <NumberKeys
          value={props.value}
          onChangeText={props.onChangeText}
          hasComparatorKeys={hasComparatorKeys}
          hasMinusKey={hasMinusKey}
        />
      )}
    </View>
  );
}
