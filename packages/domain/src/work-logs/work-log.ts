import { sortBy } from 'es-toolkit';
import type { Instant } from '../time/calendar';
import { limitInWords, quantity, type TestLimit } from './limit';

export const workLogTypes = ['note', 'diagnosis', 'test', 'resolution'] as const;
export type WorkLogType = (typeof workLogTypes)[number];

export const workLogLabels: Record<WorkLogType, string> = {
  note: 'Note',
  diagnosis: 'Diagnosis',
  test: 'Test result',
  resolution: 'Resolution',
};

export interface TestResult {
  testName: string | null;
  value: number | null;
  unit: string | null;
  /** The limit as it stood then. The technician's `pass` may overrule it. */
  testLimit: TestLimit | null;
  pass: boolean | null;
}

export const noTestResult: TestResult = {
  testName: null,
  value: null,
  unit: null,
  testLimit: null,
  pass: null,
};

export interface WorkLog extends TestResult {
  id: string;
  complaintId: string;
  authorId: string;
  type: WorkLogType;
  /** Empty only on a test result. */
  text: string;
  reopenCount: number;
  createdAt: Instant;
  receivedAt: Instant;
}

/** The latest resolution written since the last reopen. An earlier one may have synced after it. */
export function currentResolution(complaint: {
  workLogs: WorkLog[];
  reopenCount: number;
}): WorkLog | undefined {
  const ofRound = complaint.workLogs.filter(
    (log) => log.type === 'resolution' && log.reopenCount === complaint.reopenCount,
  );
  return sortBy(ofRound, ['createdAt']).at(-1);
}

/** "String Voc: 412 V, expected within 5% of 400 V", or the name alone if nothing was measured. */
export function readingOf({ testName, value, unit, testLimit }: TestResult): string {
  if (value === null) return testName ?? '';
  const reading = `${testName}: ${quantity(value, unit)}`;
  return testLimit ? `${reading}, expected ${limitInWords(testLimit, unit)}` : reading;
}
