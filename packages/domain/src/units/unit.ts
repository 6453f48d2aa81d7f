import type { Customer } from '../customers/customer';
import type { Day } from '../time/calendar';

export interface ProductUnit {
  id: string;
  customerId: string;
  modelId: string;
  serialNo: string;
  /** Every other serial that the unit has had, oldest first. */
  formerSerials: string[];
  installDate: Day;
  warrantyEnd: Day;
}

export interface NewUnit extends Pick<ProductUnit, 'id' | 'modelId' | 'installDate'> {
  /** Left out, it comes from the model's warranty months. */
  warrantyEnd?: Day | null;
}

/** A unit with its owner: what a complaint is about. */
export interface Site {
  customer: Customer;
  unit: ProductUnit;
}

/** Maps the id of a re-entered customer or unit to the existing record, for commands that use it later. */
export interface SiteAlias {
  id: string;
  targetId: string;
}

/** The edits that give a unit another serial and keep the old one findable. */
export function withSerial(
  unit: ProductUnit,
  serialNo: string,
): Pick<ProductUnit, 'serialNo' | 'formerSerials'> {
  if (serialNo === unit.serialNo) return { serialNo, formerSerials: unit.formerSerials };
  const others = unit.formerSerials.filter((former) => former !== serialNo);
  return { serialNo, formerSerials: [...others, unit.serialNo] };
}
