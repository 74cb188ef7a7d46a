import type { SpecimenGroup } from '@venula/catalogue';
import type {
  Comparator,
  DateOrder,
  DecimalSeparator,
  IsoDate,
  OmittedLine,
  PrintedRange,
} from '@venula/domain';
import type { AccountBackup, ResultOrigin } from './export/backupSchema.ts';

export type ImportFormat =
  | 'spreadsheet'
  | 'bloodboy'
  | 'wellnessfx'
  | 'medikeep'
  | 'healthlog'
  | 'fhir'
  | 'venula_csv'
  | 'venula_json';

/** `dateOrder` and `decimalSeparator` decide only the texts that have two readings. */
export interface ImportOptions {
  dateOrder?: DateOrder;
  decimalSeparator?: DecimalSeparator;
  /** Resolves two-digit years. The default is the device's date. */
  today?: IsoDate;
}

export interface ImportRow {
  drawDate: IsoDate;
  rawName: string;
  comparator: Comparator | null;
  value: number;
  unit: string;
}

/** What a file says about the identity of a lab value, beyond its name and unit. */
export interface MatchHints {
  /** From Venula's own CSV. */
  labValueId?: string;
  loinc?: string;
  specimen?: SpecimenGroup | null;
}

export interface RowDetails {
  rawText: string;
  printedRange: PrintedRange | null;
  hints: MatchHints;
  /** The date is an order or report date, or its time zone is unknown. */
  isDateUncertain: boolean;
  origin: ResultOrigin | null;
}

export interface ParsedImport {
  format: ImportFormat;
  rows: ImportRow[];
  /** `details[index]` belongs to `rows[index]`. */
  details: RowDetails[];
  omittedLines: OmittedLine[];
  /** Null unless the file is Venula's JSON export. */
  backup: AccountBackup | null;
}
