import { randomUUID } from 'node:crypto';
import type { Region } from '@fsc/domain/catalogues/records';
import { insert, update } from '@fsc/domain/changes/change';
import { pinOf, type Customer, type Pin } from '@fsc/domain/customers/customer';
import { digitsOf, isSamePhone } from '@fsc/domain/customers/phone';
import { fold } from '@fsc/domain/search/fold';
import type { Instant } from '@fsc/domain/time/calendar';
import { compact } from 'es-toolkit';
import sql from 'sql-template-tag';
import type { Queryable } from '../../database/database';
import { fieldsOf } from '../../database/json';
import type { RowPlan } from './importer';

export interface OwnerCells extends Partial<Pin> {
  customerName: string;
  phone: string;
  address: string;
  region: Region;
}

/** The customers that one import has met, stored or new. */
export interface Owners {
  lookUp: (rows: OwnerCells[]) => Promise<void>;
  /** The customer with the row's name, phone and region, who is created if there is none. */
  findOrAdd: (row: OwnerCells) => RowPlan & { customerId: string };
  /** What the row adds to a customer who exists already. */
  complete: (customer: Customer, row: OwnerCells) => RowPlan;
}

/** A phone number ends the same with or without its country code. */
const PHONE_ENDING = 6;

function likenessKey(name: string, phone: string): string {
  return fold(name) + digitsOf(phone).slice(-PHONE_ENDING);
}

/** True while either still matches, since the other may have been corrected in the app. */
export function isRecognisable(customer: Customer, row: OwnerCells): boolean {
  return isSamePhone(customer.phone, row.phone) || fold(customer.name) === fold(row.customerName);
}

function differences(customer: Customer, row: OwnerCells): string[] {
  const { lat, lng } = pinOf(row);
  const hasTwoPins = lat !== null && customer.lat !== null;
  return compact([
    fold(customer.name) !== fold(row.customerName) && 'name',
    !isSamePhone(customer.phone, row.phone) && 'phone',
    fold(customer.address) !== fold(row.address) && 'address',
    customer.regionId !== row.region.id && 'region',
    hasTwoPins && (lat !== customer.lat || lng !== customer.lng) && 'pin',
  ]);
}

export function createOwners(tx: Queryable, now: Instant): Owners {
  const alike = new Map<string, Customer[]>();
  /** Pins that earlier rows supplied, by customer id. A look-up does not see unsaved changes. */
  const addedPins = new Map<string, Pin>();

  function cacheCustomer(key: string, customer: Customer): void {
    alike.set(key, (alike.get(key) ?? []).concat(customer));
  }

  /** Technicians correct details on site, so a file only ever supplies a pin that is missing. */
  function complete(stored: Customer, row: OwnerCells): RowPlan {
    const customer = { ...stored, ...addedPins.get(stored.id) };
    const kept = differences(customer, row).join(', ');
    const note = kept ? `${customer.name} already has another ${kept}, which is kept` : undefined;

    const pin = pinOf(row);
    if (customer.lat !== null || pin.lat === null) return { changes: [], note };
    addedPins.set(customer.id, pin);
    return { changes: [update('customers', customer, pin)], note };
  }

  return {
    complete,
    async lookUp(rows) {
      const keys = rows.map((row) => likenessKey(row.customerName, row.phone));
      const customers = await tx.rows<Customer>(sql`
        select ${fieldsOf('customers', 'cu')} from customers cu
        where cu.name_folded || right(cu.phone_digits, 6) = any(${keys.filter((key) => !alike.has(key))})
        order by cu.created_at, cu.id`);
      for (const customer of customers) {
        cacheCustomer(likenessKey(customer.name, customer.phone), customer);
      }
    },
    findOrAdd(row) {
      const { customerName: name, phone, address, region } = row;
      const key = likenessKey(name, phone);
      const known = alike
        .get(key)
        ?.find((other) => other.regionId === region.id && isSamePhone(other.phone, phone));
      if (known) return { ...complete(known, row), customerId: known.id };

      const id = randomUUID();
      const { lat, lng } = pinOf(row);
      const customer = { id, name, phone, address, lat, lng, regionId: region.id, createdAt: now };
      cacheCustomer(key, customer);
      return { changes: [insert('customers', customer)], customerId: id };
    },
  };
}
