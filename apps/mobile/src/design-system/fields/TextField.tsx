import { useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { View } from 'tamagui';
import { useI18n } from '../../i18n';
import { IconButton } from '../controls/IconButton';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { MIN_TOUCH_SIZE } from '../theme/metrics';
import { FONT_FAMILIES } from '../theme/typography';
import { useActiveColorScheme, useColors } from '../theme/useColors';
import { FieldBox, FieldFrame, type FieldProps } from './FieldFrame';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'secureTextEntry'> {
  value: string;
  onChangeText: (text: string) => void;
  ref?: Ref<ComponentRef<typeof TextInput>>;
  icon?: IconName;
  /** A unit, shown after the text. */
  suffix?: string;
  /** An icon button at the end of the field. */
  action?: { icon: IconName; label: string; onPress: () => void };
  /** Masks the text and offers a button that reveals it. */
  isPassword?: boolean;
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 0,
    paddingVertical: 10,
    fontFamily: FONT_FAMILIES.body,
    fontSize: 16,
    // `FieldBox` draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  suffix,
  action,
  isPassword = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useI18n();
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  const revealAction = {
    icon: isRevealed ? 'eye-off-outline' : 'eye-outline',
    label: t(isRevealed ? 'common.field.hidePassword' : 'common.field.showPassword'),
    onPress: () => setIsRevealed(!isRevealed),
  } as const;
  const trailingAction = isPassword ? revealAction : action;

  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <FieldBox isFocused={isFocused} isInvalid={error !== undefined}>
        {icon && <Icon name={icon} size={19} />}
        <TextInput
          aria-label={label}
          {...(isPassword && { autoCapitalize: 'none', autoCorrect: false })}
          secureTextEntry={isPassword && !isRevealed}
          keyboardAppearance={colorScheme}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          style={[styles.input, { color: colors.textPrimary }, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {suffix !== undefined && (
          <Text variant="small" color="textSecondary" style={{ maxWidth: '50%' }}>
            {suffix}
          </Text>
        )}
        {trailingAction && (
          <View mr={-12}>
            <IconButton {...trailingAction} variant="plain" />
          </View>
        )}
      </FieldBox>
    </FieldFrame>
  );
}
