import type { Period } from '@fsc/domain/dashboard/period';
import { addDays, instantAt, type Day } from '@fsc/domain/time/calendar';
import { formatDay } from '../time/format';

export const periodLabels = {
  week: 'Last 7 days',
  month: 'Last 30 days',
  quarter: 'Last 90 days',
  year: 'Last 12 months',
  dates: 'Choose dates',
};

/** Twelve months start on the first of one, so that only the current month is partial. */
export function periodEnding(today: Day, name: string): Period {
  const date = new Date(today);
  const starts: Record<string, Day> = {
    week: addDays(today, -6),
    quarter: addDays(today, -89),
    year: instantAt(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() - 11)).slice(0, 10),
  };
  return { from: starts[name] ?? addDays(today, -29), to: today };
}

export function formatPeriod({ from, to }: Period): string {
  return from === to ? formatDay(from) : `${formatDay(from)} to ${formatDay(to)}`;
}
