import type { Complaint } from '../complaints/complaint';
import type { Replacement } from '../replacements/replacement';
import { isBreached } from '../sla/breach';
import type { Instant } from '../time/calendar';
import { isUnderWarranty } from '../units/warranty';

/** The two times of a record whose verdict holds by the first and would not by the second. */
export interface DeviceTime {
  /** When the device says that it happened. */
  at: Instant;
  /** When the server heard of it. */
  receivedAt: Instant;
}

/** Both times of a swap that is under warranty only by the device's clock. */
export function warrantyByDeviceTime(
  swap: Pick<Replacement, 'underWarranty' | 'warrantyEnd' | 'createdAt' | 'receivedAt'>,
  timeZone: string,
): DeviceTime | undefined {
  const { underWarranty, createdAt: at, receivedAt } = swap;
  const wouldDiffer = underWarranty !== isUnderWarranty(swap, receivedAt, timeZone);
  return wouldDiffer ? { at, receivedAt } : undefined;
}

/** Both times of a Resolve that met its deadline only by the device's clock. */
export function slaByDeviceTime(
  complaint: Pick<Complaint, 'dueAt' | 'resolvedAt' | 'resolveReceivedAt'>,
): DeviceTime | undefined {
  const { dueAt, resolvedAt: at, resolveReceivedAt: receivedAt } = complaint;
  if (!at || !receivedAt) return undefined;
  const wouldDiffer =
    isBreached(complaint, receivedAt) !== isBreached({ dueAt, resolvedAt: receivedAt }, receivedAt);
  return wouldDiffer ? { at, receivedAt } : undefined;
}

/** "by device time: recorded 31 Mar, 23:50; received 2 Apr, 09:10". It follows the verdict. */
export function deviceTimeWords(
  { at, receivedAt }: DeviceTime,
  spell: (instant: Instant) => string,
): string {
  return `by device time: recorded ${spell(at)}; received ${spell(receivedAt)}`;
}
