import type {
  Comparator,
  ContextEntry,
  CustomLabValue,
  DrawSource,
  ExtractedReport,
  Fasting,
  ImportFailureCode,
  ImportProgress,
  ImportStatus,
  IsoDate,
  Language,
  Range,
  Sex,
  Summary,
  ThemePreference,
} from '@venula/domain';
import type { ColumnType, Generated } from 'kysely';

/** The driver is configured to return `timestamptz` as an ISO 8601 string. */
type Timestamp = string;

/** A `json` column that is null on insert and is written as serialised text. */
type JsonColumn<Value> = ColumnType<Value | null, never, string | null>;

interface OwnedRow {
  userId: string;
}

interface UserTable {
  id: Generated<string>;
  email: string;
  isEmailVerified: Generated<boolean>;
  passwordHash: string;
  birthDate: IsoDate | null;
  sex: Sex | null;
  language: Language;
  theme: Generated<ThemePreference>;
  aiConsent: Generated<boolean>;
  aiConsentAt: Timestamp | null;
  pinnedLabValueIds: Generated<string[]>;
}

interface DrawTable extends OwnedRow {
  id: string;
  revisionId: string;
  date: IsoDate;
  reason: string;
  fasting: Fasting;
  source: DrawSource;
  createdAt: Generated<Timestamp>;
}

export interface ResultTable extends OwnedRow {
  id: string;
  drawId: string;
  /** Orders the results of a draw. Deleting a result may leave a gap. */
  sortIndex: number;
  labValueId: string | null;
  customLabValueId: string | null;
  value: number;
  unit: string;
  comparator: Comparator | null;
  rawText: string | null;
  printedLow: number | null;
  printedHigh: number | null;
  /** Null if, and only if, the result has no printed range. */
  printedUnit: string | null;
  originalValue: number | null;
  originalUnit: string | null;
}

interface RangeOverrideTable extends OwnedRow, Range {
  labValueId: string;
  revisionId: string;
  updatedAt: Generated<Timestamp>;
}

interface SummaryTable extends OwnedRow, Omit<Summary, 'id' | 'createdAt'> {
  id: Generated<string>;
  createdAt: Generated<Timestamp>;
}

interface ImportTable extends OwnedRow {
  id: Generated<string>;
  state: Generated<ImportStatus['state']>;
  progress: JsonColumn<ImportProgress>;
  report: JsonColumn<ExtractedReport>;
  failureCode: ImportFailureCode | null;
  /** When an import that is still `extracting` fails with `extraction_timeout`. */
  timesOutAt: Timestamp;
  createdAt: Generated<Timestamp>;
}

export type MailCodePurpose = 'email_verification' | 'password_reset';

/** The names are snake_case in PostgreSQL. */
export interface Tables {
  users: UserTable;
  sessions: OwnedRow & { tokenHash: Buffer; expiresAt: Timestamp };
  mailCodes: OwnedRow & { purpose: MailCodePurpose; codeHash: Buffer; expiresAt: Timestamp };
  attemptCounters: {
    subjectHash: Buffer;
    action: string;
    attemptCount: number;
    expiresAt: Timestamp;
  };
  appliedRevisions: OwnedRow & { revisionId: string };
  draws: DrawTable;
  results: ResultTable;
  customLabValues: OwnedRow & CustomLabValue;
  rangeOverrides: RangeOverrideTable;
  contextEntries: OwnedRow & ContextEntry;
  summaries: SummaryTable;
  imports: ImportTable;
  importFiles: { importId: string; sortIndex: number; content: Buffer };
}
