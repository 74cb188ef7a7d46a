import type { IsoDate } from '../schemas/common.ts';
import type { ContextContent } from '../schemas/context.ts';
import type { Draw } from '../schemas/draw.ts';
import type { ImportWarningCode } from '../schemas/import.ts';
import type { CustomLabValue, RangeOverride } from '../schemas/labValue.ts';
import type { Result } from '../schemas/result.ts';

export type DateWarningCode = 'uncertain_date' | 'ambiguous_date' | 'missing_date';
export type LineWarningCode = Exclude<ImportWarningCode, DateWarningCode>;

export type ReviewedResult = Omit<Result, 'id' | 'labValueId' | 'customLabValueId'>;

export interface ReviewLine {
  /** Unique within the review. */
  key: number;
  rawName: string;
  rawText: string;
  pageNumber: number | null;
  /** As read or edited. A conversion is applied when the review is evaluated. */
  result: ReviewedResult;
  /** The id of a catalogue value, a stored custom value or one of `Review.newCustomValues`. */
  measuredId: string | null;
  /**
   * `default` saves the line unless its lab value and date have a result. `keepBoth` saves it
   * beside a different result, and `keep` even beside an equal one.
   */
  decision: 'default' | 'keepBoth' | 'keep' | 'skip';
  isConverted: boolean;
  warningCodes: LineWarningCode[];
}

/** The lines of one draw. */
export interface ReviewGroup {
  key: number;
  /** Null until the user has chosen a date that was missing or ambiguous. */
  date: IsoDate | null;
  /** Both readings of an ambiguous date. */
  dateOptions: IsoDate[];
  dateWarningCode: DateWarningCode | null;
  /** Null unless the group comes from Venula's own export. */
  restoredDraw: Pick<Draw, 'reason' | 'fasting'> | null;
  isSkipped: boolean;
  /** Creates a draw even though its date has one. */
  isSeparate: boolean;
  lines: ReviewLine[];
}

export type CustomValueDraft = Omit<CustomLabValue, 'revisionId'>;

export interface NewCustomValue extends CustomValueDraft {
  /** A restored custom value is saved even if no saved line uses it. */
  isRestored: boolean;
}

/** What was read from a file, with the user's decisions. */
export interface Review {
  groups: ReviewGroup[];
  newCustomValues: NewCustomValue[];
  overrides: Pick<RangeOverride, 'labValueId' | 'low' | 'high'>[];
  contextEntries: ContextContent[];
}
