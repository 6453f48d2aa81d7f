import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

/** A moment, always as `Date.toISOString` spells it, so that two compare as strings. */
export type Instant = string;

/** A calendar date, `YYYY-MM-DD`. */
export type Day = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function instantAt(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

export function addHours(instant: Instant, hours: number): Instant {
  return instantAt(Date.parse(instant) + hours * HOUR_MS);
}

export function addDays(day: Day, days: number): Day {
  return instantAt(Date.parse(day) + days * DAY_MS).slice(0, 10);
}

/** Making a formatter is slow on a phone, so each zone keeps one. */
const wallClocks = new Map<string, Intl.DateTimeFormat>();

/** Asks only for numeric fields, since Hermes cannot name a zone's offset. */
function wallClockIn(timeZone: string): Intl.DateTimeFormat {
  const clock =
    wallClocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  wallClocks.set(timeZone, clock);
  return clock;
}

/** What a wall clock in the zone shows, as `YYYY-MM-DDTHH:mm`. */
export function wallTimeOf(instant: Instant, timeZone: string): string {
  const shown = wallClockIn(timeZone).format(new Date(instant));
  const [month, date, year, hours, minutes] = shown.split(/\D+/);
  return `${year}-${month}-${date}T${hours}:${minutes}`;
}

export function dayOf(instant: Instant, timeZone: string): Day {
  return wallTimeOf(instant, timeZone).slice(0, 10);
}

/** The moment at which a wall clock in the zone shows `YYYY-MM-DDTHH:mm`. */
export function instantOfWallTime(wallTime: string, timeZone: string): Instant {
  return fromZonedTime(wallTime, timeZone).toISOString();
}

export function startOfDay(day: Day, timeZone: string): Instant {
  return instantOfWallTime(`${day}T00:00`, timeZone);
}
