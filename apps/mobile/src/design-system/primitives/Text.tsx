import type { ReactNode } from 'react';
import { Text as TamaguiText, type TextProps as TamaguiTextProps } from 'tamagui';
import type { ColorName } from '../theme/colors';
import { TEXT_VARIANTS, type TextVariant } from '../theme/typography';

interface TextProps extends Omit<TamaguiTextProps, 'color'> {
  variant?: TextVariant;
  color?: ColorName;
  /** Marks the text as a heading for screen readers. */
  headingLevel?: 1 | 2;
}

const TABULAR_FIGURES = { fontVariant: ['tabular-nums' as const] };

export function Text({
  variant = 'body',
  color = 'textPrimary',
  headingLevel,
  ...props
}: TextProps): ReactNode {
  const headingProps = headingLevel && { role: 'heading' as const, 'aria-level': headingLevel };
  return (
    <TamaguiText
      {...TEXT_VARIANTS[variant]}
      {...(variant === 'value' && TABULAR_FIGURES)}
      {...headingProps}
      color={color}
      {...props}
    />
  );
}
