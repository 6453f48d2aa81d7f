import { UTCDateMini } from '@date-fns/utc/date/mini';
import { addMonths } from 'date-fns/addMonths';
import { dayOf, instantAt, type Day, type Instant } from '../time/calendar';
import type { ProductUnit } from './unit';

/** Month arithmetic clamps: 31 August plus 18 months is 28 February. */
export function warrantyEndOf(installDate: Day, warrantyMonths: number): Day {
  const end = addMonths(new UTCDateMini(installDate), warrantyMonths);
  return instantAt(end.getTime()).slice(0, 10);
}

/** The warranty covers the whole of its last day, in the organisation's time zone. */
export function isUnderWarranty(
  { warrantyEnd }: Pick<ProductUnit, 'warrantyEnd'>,
  at: Instant,
  timeZone: string,
): boolean {
  return dayOf(at, timeZone) <= warrantyEnd;
}
