import type { LabValueDefinition } from '@venula/domain';
import type { ReactNode } from 'react';
import { useI18n } from '../i18n';
import { formatValue, type DisplayedResult } from './measurementText';
import { ValueWithUnit } from './ValueWithUnit';

interface ResultValueProps {
  result: DisplayedResult;
  /** Null for a result without a match. */
  definition: LabValueDefinition | null;
  isLarge?: boolean;
}

export function ResultValue({ result, definition, isLarge }: ResultValueProps): ReactNode {
  const { language } = useI18n();
  const valueText = formatValue(result, definition, language);
  return <ValueWithUnit valueText={valueText} unit={result.unit} isLarge={isLarge} />;
}
