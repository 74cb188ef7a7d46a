import {
  findPrintedRangeDisagreement,
  formatRange,
  type Measurement,
  type Range,
} from '@venula/domain';
import { appendUnit } from '../../components/measurementText';
import type { Localization } from '../../i18n';

interface PrintedRangeDescription {
  text: string;
  /** Whether the printed range gives another verdict. `text` then says which. */
  isDisagreeing: boolean;
  /** The range to offer as the user's own. A custom value has no override. */
  override: Range | null;
}

export function describePrintedRange(
  { result, definition, verdict }: Measurement,
  { t, language }: Localization,
): PrintedRangeDescription | null {
  const { printedRange } = result;
  if (printedRange === null) return null;
  const range = appendUnit(formatRange(printedRange, language), printedRange.unit);
  const disagreement = findPrintedRangeDisagreement(result, definition, verdict);
  if (disagreement === null) {
    return {
      text: t('result.printedRange', { range }),
      isDisagreeing: false,
      override: null,
    };
  }
  return {
    text: t(`result.printedVerdict.${disagreement.printedVerdict}`, { range }),
    isDisagreeing: true,
    override: result.labValueId === null ? null : disagreement.override,
  };
}
