import type { Verdict } from '@venula/domain';
import type { ReactNode } from 'react';
import { Chip, type ChipProps } from '../design-system';
import { useI18n } from '../i18n';
import { VERDICT_STYLES } from './verdictStyles';

interface VerdictChipProps extends Pick<ChipProps, 'size' | 'onPress'> {
  verdict: Verdict;
  /** The lab value's name, put before the verdict: "Ferritin · Low". */
  name?: string;
  /** Replaces the whole text, as in "2 low". */
  label?: string;
}

export function VerdictChip({ verdict, name, label, ...chipProps }: VerdictChipProps): ReactNode {
  const { t } = useI18n();
  const verdictText = t(`common.verdict.${verdict}`);
  const text = name === undefined ? verdictText : `${name} · ${verdictText}`;
  return <Chip {...VERDICT_STYLES[verdict]} {...chipProps} label={label ?? text} />;
}
