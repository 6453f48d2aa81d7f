import { dayOf, MINUTE_MS, wallTimeOf, type Day, type Instant } from '@fsc/domain/time/calendar';
import { atom, useAtomValue } from 'jotai';
import { useSession } from '../session/context';
import { useOrganisation } from '../session/state';
import { formatDay, formatNearDay } from './format';

/** Every card asks on every draw, and `Intl` is slow on a phone. */
let lastAsked = { minuteAndZone: '', today: '' };

function todayAt(now: Instant, timeZone: string): Day {
  const minuteAndZone = now.slice(0, 16) + timeZone;
  if (minuteAndZone !== lastAsked.minuteAndZone) {
    lastAsked = { minuteAndZone, today: dayOf(now, timeZone) };
  }
  return lastAsked.today;
}

const minuteTick = atom(0);
minuteTick.onMount = (setTick): (() => void) => {
  const timer = setInterval(() => setTick((tick) => tick + 1), MINUTE_MS);
  return () => clearInterval(timer);
};

export interface Times {
  now: Instant;
  today: Day;
  timeZone: string;
  /** "17:04". */
  clock: (instant: Instant) => string;
  /** "8 Jan 2027". */
  date: (instant: Instant) => string;
  /** "Today, 17:04" or "8 Jan, 17:04". */
  moment: (instant: Instant) => string;
}

/** Times in the organisation's zone, by the corrected clock. Its user redraws once a minute. */
export function useTimes(): Times {
  useAtomValue(minuteTick);
  const { timeZone } = useOrganisation();
  const now = useSession().now();
  const today = todayAt(now, timeZone);

  return {
    now,
    today,
    timeZone,
    clock: (instant) => wallTimeOf(instant, timeZone).slice(11),
    date: (instant) => formatDay(dayOf(instant, timeZone)),
    moment(instant) {
      const [day = '', clock] = wallTimeOf(instant, timeZone).split('T');
      return `${formatNearDay(day, today)}, ${clock}`;
    },
  };
}
