import { UTCDateMini } from '@date-fns/utc/date/mini';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { addDays, DAY_MS, type Day } from '../time/calendar';

/** Calendar dates in the organisation's zone, both included. */
export interface Period {
  from: Day;
  to: Day;
}

export type Grain = 'day' | 'week' | 'month';

export function daysIn({ from, to }: Period): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
}

/** The finest grain that keeps a chart of the period to about a dozen columns. */
export function grainOf(period: Period): Grain {
  const days = daysIn(period);
  if (days <= 14) return 'day';
  return days <= 92 ? 'week' : 'month';
}

const startsWithin: Record<Grain, (interval: { start: Date; end: Date }) => Date[]> = {
  day: eachDayOfInterval,
  week: (interval) => eachWeekOfInterval(interval, { weekStartsOn: 1 }),
  month: eachMonthOfInterval,
};

/** The period cut into days, weeks from Monday or months. The first and last may be partial. */
export function slicesOf(period: Period): Period[] {
  const interval = { start: new UTCDateMini(period.from), end: new UTCDateMini(period.to) };
  const cuts = startsWithin[grainOf(period)](interval)
    .slice(1)
    .map((start) => start.toISOString().slice(0, 10));

  return [period.from, ...cuts].map((from, index) => {
    const next = cuts[index];
    return { from, to: next ? addDays(next, -1) : period.to };
  });
}
