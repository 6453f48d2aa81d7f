import { addDays, wallTimeOf, type Instant } from '../time/calendar';

const COMMON_CLOCK_TIMES = ['10:00', '14:00', '16:00'];
const OFFERED = 4;

/** The next few times at which visits are usually planned, as `YYYY-MM-DDTHH:mm` in the zone. */
export function commonVisitTimes(now: Instant, timeZone: string): string[] {
  const wallTime = wallTimeOf(now, timeZone);
  return [0, 1, 2]
    .map((days) => addDays(wallTime.slice(0, 10), days))
    .flatMap((day) => COMMON_CLOCK_TIMES.map((clock) => `${day}T${clock}`))
    .filter((time) => time > wallTime)
    .slice(0, OFFERED);
}
