import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { MAX_FONT_SCALES, TEXT_STYLES, type TextVariant } from '../theme/typography';
import { useColors } from '../theme/useColors';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Marks the text as a heading for screen readers. */
  headingLevel?: 1 | 2;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  headingLevel,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const headingProps = headingLevel && { role: 'heading' as const, 'aria-level': headingLevel };
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align }, style]}
      {...headingProps}
      {...props}
    />
  );
}
