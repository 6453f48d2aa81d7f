import { addDays, DAY_MS, HOUR_MS, MINUTE_MS, type Day } from '@fsc/domain/time/calendar';
import { formatDay } from '@fsc/domain/time/spelling';

export { formatDay };

/** "Today", "Yesterday", "Tomorrow", "8 Jan", or with its year when that is not this one. */
export function formatNearDay(day: Day, today: Day): string {
  if (day === today) return 'Today';
  if (day === addDays(today, -1)) return 'Yesterday';
  if (day === addDays(today, 1)) return 'Tomorrow';
  return formatDay(day).replace(` ${today.slice(0, 4)}`, '');
}

/** "40 min", "5 h" or "3 days". */
export function formatDuration(ms: number): string {
  if (ms < HOUR_MS) return `${Math.max(1, Math.floor(ms / MINUTE_MS))} min`;
  if (ms < 2 * DAY_MS) return `${Math.round(ms / HOUR_MS)} h`;
  return `${Math.round(ms / DAY_MS)} days`;
}
