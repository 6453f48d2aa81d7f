import type { Instant } from '../time/calendar';

/** What a supervisor weighs before giving someone a job. */
export interface Workload {
  userId: string;
  /** Their Open and In-Progress complaints in the region. */
  openJobs: number;
  /** When one of their devices last synced. */
  lastContactAt: Instant | null;
}
