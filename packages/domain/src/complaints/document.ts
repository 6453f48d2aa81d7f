import type { TimelineEntry } from '../audit/timeline';
import type { Children } from '../changes/tables';
import type { Customer } from '../customers/customer';
import type { ProductUnit, Site } from '../units/unit';
import type { Complaint } from './complaint';

/** A complaint with its customer, unit and records: all that the rules need. */
export interface ComplaintFile extends Complaint, Site, Children {}

/** What service history may show to someone who cannot open the complaint: no free text or media. */
export const historyFields = [
  'id',
  'ticketNo',
  'unitId',
  'category',
  'status',
  'createdAt',
  'resolvedAt',
  'closedAt',
] as const;

export interface HistoryEntry extends Pick<Complaint, (typeof historyFields)[number]> {
  parts: { partId: string; qty: number }[];
  swaps: { oldSerial: string; newSerial: string }[];
}

/** A complaint as it is synced, cached and shown. */
export interface ComplaintDocument extends ComplaintFile {
  audit: TimelineEntry[];
  /** The unit's other complaints, newest first. */
  history: HistoryEntry[];
  /** The names of those who appear in the complaint, by user id. */
  people: Record<string, string>;
}

export const cardFields = [
  'id',
  'ticketNo',
  'customerId',
  'unitId',
  'regionId',
  'category',
  'priority',
  'status',
  'assigneeId',
  'dueAt',
  'slaBreached',
  'createdBy',
  'createdAt',
  'resolvedAt',
  'closedAt',
] as const;

export const cardCustomerFields = ['name', 'phone', 'address', 'lat', 'lng'] as const;
export const cardUnitFields = ['serialNo', 'modelId'] as const;

/** What a list shows of a complaint. Every document is also a card. */
export interface ComplaintCard extends Pick<Complaint, (typeof cardFields)[number]> {
  customer: Pick<Customer, (typeof cardCustomerFields)[number]>;
  unit: Pick<ProductUnit, (typeof cardUnitFields)[number]>;
}

/** The customer and unit to show for a complaint: a Closed one keeps those of its day. */
export function siteOf({ snapshot, customer, unit }: ComplaintFile): Site {
  return snapshot ?? { customer, unit };
}
