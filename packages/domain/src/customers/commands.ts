import Joi from 'joi';
import { isAdmin, mayManage } from '../access/permissions';
import { mayRead } from '../access/scope';
import { update } from '../changes/change';
import { command } from '../commands/command';
import { handToRegion } from '../complaints/assignment';
import { id } from '../input/fields';
import { refuse } from '../refusals';
import { pinOf, type Customer } from './customer';
import { contactFields, regionId, wholePin } from './fields';
import { worksForCustomerOf } from './permissions';

interface CustomerEdits extends Partial<Pick<Customer, keyof typeof contactFields>> {
  customerId: string;
  /**
   * The unclosed complaint that entitles a technician to the edit. It also finds the right
   * customer after one typed in offline turned out to exist already.
   */
  complaintId?: string;
}

export const editCustomer = command<CustomerEdits>({
  input: Joi.object({ ...contactFields, customerId: id().required(), complaintId: id() })
    .and('lat', 'lng')
    .custom(wholePin),
  complaintIdOf: (input) => input.complaintId ?? null,
  needs: (input, complaint) => ({ site: complaint?.unitId, customer: input.customerId }),
  allow({ actor, complaint, site, customer = site?.customer }, { complaintId }) {
    const citesUnreadable = complaintId && !(complaint && mayRead(actor, complaint));
    if (!customer || citesUnreadable) return false;
    return mayManage(actor, customer) || worksForCustomerOf(actor, complaint);
  },
  decide({ site, customer = site?.customer }, { name, phone, address, lat, lng }) {
    if (!customer) return refuse('not-permitted');
    if (site && site.customer.id !== customer.id) return refuse('customer-changed');

    const pin = lat === undefined ? {} : pinOf({ lat, lng });
    const change = update('customers', customer, { name, phone, address, ...pin });
    return [{ action: 'editCustomer', changes: [change] }];
  },
});

export const moveCustomer = command<{ customerId: string; regionId: string }>({
  input: Joi.object({ customerId: id().required(), regionId }),
  needs: (input) => ({
    customer: input.customerId,
    complaintsOfCustomer: input.customerId,
    region: input.regionId,
  }),
  allow: ({ actor }) => isAdmin(actor),
  decide({ customer, region, complaintsOfCustomer = [] }) {
    if (!customer) return refuse('unknown-record');
    if (!region) return refuse('unknown-region', 'regionId');
    if (customer.regionId === region.id) return [];

    // A Closed complaint's chain has ended, so its move is audited with the customer's.
    const moved = { regionId: region.id };
    const closed = complaintsOfCustomer.filter(({ status }) => status === 'Closed');
    const unclosed = complaintsOfCustomer.filter(({ status }) => status !== 'Closed');
    return [
      {
        action: 'moveCustomer',
        detail: region.name,
        changes: [
          update('customers', customer, moved),
          ...closed.map((complaint) => update('complaints', complaint, moved)),
        ],
      },
      ...unclosed.map((complaint) => handToRegion(complaint, region.id)),
    ];
  },
});
