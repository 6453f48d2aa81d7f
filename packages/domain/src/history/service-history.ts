import type { ComplaintDocument, ComplaintFile, HistoryEntry } from '../complaints/document';
import type { Customer } from '../customers/customer';
import { isStanding } from '../replacements/replacement';
import type { ProductUnit } from '../units/unit';

export interface ServiceRecord extends HistoryEntry {
  /** False where the viewer gets this summary and nothing more. */
  mayOpen: boolean;
}

/** A customer with all their units or one of them, and those units' complaints, newest first. */
export interface ServiceHistory {
  customer: Customer;
  units: ProductUnit[];
  complaints: ServiceRecord[];
}

function recordOf(complaint: ComplaintFile): ServiceRecord {
  const { id, ticketNo, unitId, category, status, createdAt, resolvedAt, closedAt } = complaint;
  const parts = complaint.partRequests
    .filter((request) => request.status === 'installed')
    .map(({ partId, qty }) => ({ partId, qty }));
  const swaps = complaint.replacements
    .filter(isStanding)
    .map(({ oldSerial, newSerial }) => ({ oldSerial, newSerial }));

  const summary = { id, ticketNo, unitId, category, status, createdAt, resolvedAt, closedAt };
  return { ...summary, parts, swaps, mayOpen: true };
}

function lastOfEach<Row extends { id: string }>(rows: Row[]): Row[] {
  return [...new Map(rows.map((row) => [row.id, row])).values()];
}

/**
 * The history that a device's complaints give, completed by the server's when there is one. The
 * device's own copies win, since they show its unsent work.
 */
export function historyFrom(
  cached: ComplaintDocument[],
  fromServer?: ServiceHistory,
): ServiceHistory | undefined {
  const customer = cached[0]?.customer ?? fromServer?.customer;
  if (!customer) return undefined;

  const known =
    fromServer?.complaints ??
    cached.flatMap(({ history }) => history.map((entry) => ({ ...entry, mayOpen: false })));
  const complaints = lastOfEach([...known, ...cached.map(recordOf)]);
  complaints.sort((one, other) => Date.parse(other.createdAt) - Date.parse(one.createdAt));

  const units = lastOfEach([...(fromServer?.units ?? []), ...cached.map(({ unit }) => unit)]);
  return { customer, units, complaints };
}
