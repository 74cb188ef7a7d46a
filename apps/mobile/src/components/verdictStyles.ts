import type { Verdict } from '@venula/domain';
import { TONES, type IconName, type Palette, type Tone } from '../design-system';

export const VERDICT_STYLES: Record<Verdict, { tone: Tone; icon: IconName }> = {
  low: { tone: 'low', icon: 'arrow-down-circle' },
  in_range: { tone: 'inRange', icon: 'checkmark-circle' },
  high: { tone: 'high', icon: 'arrow-up-circle' },
  no_range: { tone: 'neutral', icon: 'remove-circle' },
  indeterminate: { tone: 'neutral', icon: 'help-circle' },
  unit_differs: { tone: 'neutral', icon: 'swap-horizontal' },
};

export function getVerdictColor(verdict: Verdict, colors: Palette): string {
  return colors[TONES[VERDICT_STYLES[verdict].tone].color];
}
