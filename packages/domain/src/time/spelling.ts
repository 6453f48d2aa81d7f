import { wallTimeOf, type Day, type Instant } from './calendar';

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** "8 Jan 2027". */
export function formatDay(day: Day): string {
  const [year, month = 1, date] = day.split('-').map(Number);
  return `${date} ${MONTHS[month - 1]} ${year}`;
}

/** "8 Jan 2027, 17:04". */
export function formatMoment(instant: Instant, timeZone: string): string {
  const [day = '', clock] = wallTimeOf(instant, timeZone).split('T');
  return `${formatDay(day)}, ${clock}`;
}
