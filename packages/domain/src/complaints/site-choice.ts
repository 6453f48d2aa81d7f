import { mayServe } from '../access/permissions';
import { insert, type Change } from '../changes/change';
import type { Context } from '../commands/command';
import { pinOf, type NewCustomer } from '../customers/customer';
import { isSamePhone } from '../customers/phone';
import { refuse, type Refusal } from '../refusals';
import type { NewUnit, ProductUnit, Site } from '../units/unit';
import { warrantyEndOf } from '../units/warranty';

/**
 * How a new complaint names its unit. Other systems give the serial alone. Forms always add the
 * customer and unit, whether picked or typed, so that the complaint shows on a phone that has
 * neither in its cache. Records that exist already are used as they stand.
 */
export interface SiteChoice {
  serialNo: string;
  customer?: NewCustomer;
  unit?: NewUnit;
}

interface ChosenSite {
  site: Site;
  changes: Change[];
}

function createSite(context: Context, choice: Required<SiteChoice>): ChosenSite | Refusal {
  const { actor, at, model, region, requestBySerial } = context;
  const customer = context.customer ?? {
    ...choice.customer,
    ...pinOf(choice.customer),
    createdAt: at,
  };
  if (!mayServe(actor, customer)) return refuse('not-permitted');
  if (!region) return refuse('unknown-region', 'customer.regionId');
  if (!model) return refuse('unknown-model', 'unit.modelId');
  if (requestBySerial) return refuse('serial-in-use', 'serialNo');

  const { installDate, warrantyEnd } = choice.unit;
  const unit: ProductUnit = {
    ...choice.unit,
    customerId: customer.id,
    serialNo: choice.serialNo,
    formerSerials: [],
    warrantyEnd: warrantyEnd ?? warrantyEndOf(installDate, model.warrantyMonths),
  };
  if (unit.warrantyEnd < installDate) return refuse('warranty-before-install', 'unit.warrantyEnd');

  const newCustomer = context.customer ? [] : [insert('customers', customer)];
  return { site: { customer, unit }, changes: [...newCustomer, insert('units', unit)] };
}

/** A unit typed in offline often exists already. It is the same one if its owner matches too. */
function isSameOwner(owner: NewCustomer, typed: NewCustomer): boolean {
  return owner.regionId === typed.regionId && isSamePhone(owner.phone, typed.phone);
}

function joinSite(
  context: Context,
  site: Site,
  choice: Required<SiteChoice>,
): ChosenSite | Refusal {
  if (!isSameOwner(site.customer, choice.customer) || !mayServe(context.actor, site.customer)) {
    return refuse('serial-in-use', 'serialNo');
  }

  const changes = [insert('siteAliases', { id: choice.unit.id, targetId: site.unit.id })];
  if (!context.customer) {
    changes.push(insert('siteAliases', { id: choice.customer.id, targetId: site.customer.id }));
  }
  return { site, changes };
}

export function chooseSite(context: Context, choice: SiteChoice): ChosenSite | Refusal {
  const { actor, site: picked, siteBySerial: known } = context;
  const { serialNo, customer, unit } = choice;

  function takeIfServed(site: Site | undefined, otherwise: Refusal): ChosenSite | Refusal {
    return site && mayServe(actor, site.customer) ? { site, changes: [] } : otherwise;
  }

  if (!customer || !unit) return takeIfServed(known, refuse('unknown-serial', 'serialNo'));
  if (picked) return takeIfServed(picked, refuse('not-permitted'));

  const entered = { serialNo, customer, unit };
  return known ? joinSite(context, known, entered) : createSite(context, entered);
}
