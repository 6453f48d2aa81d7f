import type { User } from '../accounts/user';
import type { Catalogues } from '../catalogues/records';
import type { Claim } from '../claims/claim';
import type { Complaint } from '../complaints/complaint';
import type { Customer } from '../customers/customer';
import type { Evidence } from '../evidence/evidence';
import type { HeldWork } from '../held-work/held-work';
import type { PartRequest } from '../parts/part-request';
import type { Replacement } from '../replacements/replacement';
import type { SignOff } from '../sign-off/sign-off';
import type { ProductUnit, SiteAlias } from '../units/unit';
import type { Visit } from '../visits/visit';
import type { WorkLog } from '../work-logs/work-log';

/** The records that belong to one complaint and travel inside its document. */
export interface ChildRows {
  visits: Visit;
  workLogs: WorkLog;
  evidence: Evidence;
  partRequests: PartRequest;
  replacements: Replacement;
  signOffs: SignOff;
}

export type ChildTable = keyof ChildRows;
export type Children = { [Name in ChildTable]: ChildRows[Name][] };

export const noChildren: Children = {
  visits: [],
  workLogs: [],
  evidence: [],
  partRequests: [],
  replacements: [],
  signOffs: [],
};

export function isChildTable(table: string): table is ChildTable {
  return table in noChildren;
}

export const childTables: ChildTable[] = Object.keys(noChildren).filter(isChildTable);

/** Every kind of record that a command can write. */
export interface Rows extends ChildRows, Omit<Catalogues, 'people'> {
  users: User;
  customers: Customer;
  units: ProductUnit;
  siteAliases: SiteAlias;
  complaints: Complaint;
  claims: Claim;
  heldWork: HeldWork;
}

export type Table = keyof Rows;
