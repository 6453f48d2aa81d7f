import type { Person } from '../accounts/user';
import type {
  Part,
  ProductModel,
  Region,
  ResolutionPhrase,
  SlaRule,
  TestPreset,
} from '../catalogues/records';
import type { Claim } from '../claims/claim';
import type { ComplaintFile } from '../complaints/document';
import type { Customer } from '../customers/customer';
import type { PartRequest } from '../parts/part-request';
import type { Site } from '../units/unit';

/** What a command can ask for. The server answers from PostgreSQL, the phone from its cache. */
export interface LookUps {
  customer: Customer;
  /** By unit id. */
  site: Site;
  siteBySerial: Site;
  /** By customer id. */
  complaintsOfCustomer: ComplaintFile[];
  /** The approved part request that holds a stock serial. */
  requestBySerial: PartRequest;
  /** By the id of its swap. */
  claim: Claim;
  user: Person;
  /** Any active admin but the user with this id. */
  otherActiveAdmin: Person;
  region: Region;
  model: ProductModel;
  part: Part;
  resolutionPhrase: ResolutionPhrase;
  testPreset: TestPreset;
  /** By priority. */
  slaRule: SlaRule;
  /** A new ticket number for the complaint with this id. Only the server has one. */
  ticketNo: string;
  /** Whether a base64 PNG shows a drawing. Only the server decodes images. */
  hasInk: boolean;
}

export type LookUpName = keyof LookUps;

/** The key to find for each look-up. The server takes their locks in the order written. */
export type Needs = Partial<Record<LookUpName, string | null>>;

/** The answers. One is missing when nothing was found, or when a phone cannot know. */
export type Facts = Partial<LookUps>;

export function listNeeds(needs: Needs = {}): [name: LookUpName, key: string][] {
  return Object.entries(needs).filter((need): need is [LookUpName, string] => Boolean(need[1]));
}
