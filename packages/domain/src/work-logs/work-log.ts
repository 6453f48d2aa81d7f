import type { Instant } from '../time/calendar';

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
  pass: boolean | null;
}

export const noTestResult: TestResult = { testName: null, value: null, unit: null, pass: null };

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

/** The latest resolution written since the last reopen. */
export function currentResolution(complaint: {
  workLogs: WorkLog[];
  reopenCount: number;
}): WorkLog | undefined {
  return complaint.workLogs.findLast(
    (log) => log.type === 'resolution' && log.reopenCount === complaint.reopenCount,
  );
}

/** "String Voc: 412 V", or the name alone where nothing was measured. */
export function readingOf({ testName, value, unit }: TestResult): string {
  if (value === null) return testName ?? '';
  return `${testName}: ${value} ${unit ?? ''}`.trim();
}
