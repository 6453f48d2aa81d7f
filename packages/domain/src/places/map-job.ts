import Joi from 'joi';
import type { Complaint } from '../complaints/complaint';
import type { Customer } from '../customers/customer';
import { regionId } from '../customers/fields';

export const mapJobFields = ['id', 'ticketNo', 'priority', 'status', 'slaBreached'] as const;
export const mapCustomerFields = ['name', 'lat', 'lng'] as const;

/** What the region map needs of an unclosed complaint. Every document is also one of these. */
export interface MapJob extends Pick<Complaint, (typeof mapJobFields)[number]> {
  customer: Pick<Customer, (typeof mapCustomerFields)[number]>;
}

export const mapQuery = Joi.object<{ regionId: string }>({ regionId });
