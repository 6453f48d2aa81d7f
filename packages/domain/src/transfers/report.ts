import type { Refusal } from '../refusals';
import { counted } from '../words';

/** A new user's temporary password. Only its hash is stored, so it can be shown just once. */
export interface FirstPassword {
  username: string;
  name: string;
  password: string;
}

export interface ImportError {
  /** As a spreadsheet numbers it. */
  row: number;
  /** Null when the fault is the whole row's. */
  column: string | null;
  value?: string;
  message: string;
}

export type RowOutcome = 'created' | 'updated' | 'unchanged' | 'skipped';

export interface RowReport {
  row: number;
  /** The row's serial, username, code or name. */
  key: string;
  outcome: RowOutcome;
  /** What changes, or why something in the row is not taken. */
  note?: string;
}

/** How a file was understood. */
export interface Layout {
  /** An xlsx file's sheets, and the one that was read. */
  sheets: string[];
  sheet: string | null;
  headings: string[];
  /** The heading that each column is read from. */
  columns: Record<string, string>;
  missingColumns: string[];
  unusedColumns: string[];
}

/** What an import did, or with `saved` false, what it would do. */
export interface ImportReport extends Layout, Record<RowOutcome, number> {
  saved: boolean;
  rowCount: number;
  needsDateOrder: boolean;
  errorCount: number;
  errors: ImportError[];
  rows: RowReport[];
  passwords: FirstPassword[];
}

export interface Progress {
  stage: 'reading' | 'checking' | 'saving';
  done: number;
  /** Not known until the file has been read. */
  total: number | null;
}

export type ProgressLine = { progress: Progress } | { report: ImportReport } | { refusal: Refusal };

export function describeProgress({ stage, done, total }: Progress): string {
  if (total === null) return `Read ${counted(done, 'row')}`;
  const verb = stage === 'saving' ? 'Saving' : 'Checking';
  return `${verb} ${done.toLocaleString('en-US')} of ${counted(total, 'row')}`;
}
