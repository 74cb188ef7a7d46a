import type { CustomLabValue, UnitConversion } from './schemas/labValue.ts';
import type { Range, RangeRule } from './schemas/range.ts';
import type { Result } from './schemas/result.ts';

/** What the rules need to know about a lab value. A catalogue entry is one as it stands. */
export interface LabValueDefinition {
  id: string;
  unit: string;
  /** Decimal places for derived numbers in `unit`: conversions and averages. */
  decimals: number;
  conversions: UnitConversion[];
  rangeRules: RangeRule[];
  /** Present only for a custom value. */
  customRange?: Range;
}

const CUSTOM_VALUE_DECIMALS = 1;

export function defineCustomLabValue({
  id,
  unit,
  low,
  high,
}: Omit<CustomLabValue, 'revisionId'>): LabValueDefinition {
  return {
    id,
    unit,
    decimals: CUSTOM_VALUE_DECIMALS,
    conversions: [],
    rangeRules: [],
    customRange: { low, high },
  };
}

/** Returns the id of the catalogue value or custom value that `result` measures. */
export function getMeasuredId(result: Pick<Result, 'labValueId' | 'customLabValueId'>): string {
  const id = result.labValueId ?? result.customLabValueId;
  if (id === null) throw new TypeError('result needs a labValueId or a customLabValueId');
  return id;
}
