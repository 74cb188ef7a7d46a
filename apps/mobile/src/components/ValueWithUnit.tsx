import type { ReactNode } from 'react';
import { Text } from '../design-system';
import { formatUnitSuffix } from './measurementText';

interface ValueWithUnitProps {
  /** From `formatValue` or `formatRange`. */
  valueText: string;
  unit: string;
  isLarge?: boolean;
}

export function ValueWithUnit({ valueText, unit, isLarge = false }: ValueWithUnitProps): ReactNode {
  const unitText = formatUnitSuffix(unit);
  return (
    <Text variant={isLarge ? 'hero' : 'value'} style={{ flexShrink: 1 }}>
      {valueText}
      {unitText !== '' && (
        <Text
          variant={isLarge ? 'paragraph' : 'small'}
          color="textSecondary"
          style={{ letterSpacing: 0, lineHeight: isLarge ? 46 : 22 }}
        >
          {` ${unitText}`}
        </Text>
      )}
    </Text>
  );
}
