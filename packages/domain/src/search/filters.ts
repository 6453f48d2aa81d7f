import type { Complaint, Status } from '../complaints/complaint';
import type { ComplaintCard } from '../complaints/document';
import { addDays, startOfDay, type Day, type Instant } from '../time/calendar';
import type { Queue } from './queues';

/** The query of `GET /api/complaints`, and of the list's own address. A complaint must meet all. */
export interface ComplaintFilters {
  q?: string;
  status?: Status[];
  queue?: Queue;
  assigneeId?: string;
  regionId?: string;
  modelId?: string;
  customerId?: string;
  unitId?: string;
  slaBreached?: boolean;
  firstTimeFix?: boolean;
  createdFrom?: Day;
  createdTo?: Day;
  visitFrom?: Day;
  visitTo?: Day;
  resolvedFrom?: Day;
  resolvedTo?: Day;
}

export const dateKinds = ['created', 'visit', 'resolved'] as const;
export type DateKind = (typeof dateKinds)[number];

export const dateLabels: Record<DateKind, string> = {
  created: 'Created',
  visit: 'Visit',
  resolved: 'Resolved',
};

/** The filters as the parameters of an address. */
export function filterParams(filters: ComplaintFilters): Record<string, string> {
  const params = Object.entries(filters).map(
    ([name, value = '']) => [name, String(value).trim()] as const,
  );
  return Object.fromEntries(params.filter(([, value]) => value !== ''));
}

/** The filters as a query string, which is the same for the same filters and empty for none. */
export function filterQuery(filters: ComplaintFilters): string {
  const params = new URLSearchParams(filterParams(filters));
  params.sort();
  return params.toString();
}

/** From `start` up to, but not including, `end`. */
export interface Period {
  start?: Instant;
  end?: Instant;
}

/** The time that a date filter covers, if it is set: both end days, in the organisation's zone. */
export function periodOf(
  filters: ComplaintFilters,
  kind: DateKind,
  timeZone: string,
): Period | undefined {
  const from = filters[`${kind}From`];
  const to = filters[`${kind}To`];
  if (!from && !to) return undefined;
  return {
    start: from && startOfDay(from, timeZone),
    end: to && startOfDay(addDays(to, 1), timeZone),
  };
}

export const COMPLAINTS_PER_PAGE = 50;

export interface PageQuery extends ComplaintFilters {
  after?: string;
}

export interface ComplaintPage {
  /** Newest first. */
  items: (ComplaintCard & Pick<Complaint, 'description' | 'nextAction'>)[];
  next: string | null;
}
