import { listNeeds, type Facts, type LookUps, type Needs } from '@fsc/domain/commands/look-ups';
import type { ComplaintDocument } from '@fsc/domain/complaints/document';
import type { Site } from '@fsc/domain/units/unit';
import type { Catalogue } from './catalogues';

export interface Cache {
  complaints: ReadonlyMap<string, ComplaintDocument>;
  people: Catalogue<'people'>;
  regions: Catalogue<'regions'>;
  models: Catalogue<'models'>;
  parts: Catalogue<'parts'>;
  slaRules: Catalogue<'slaRules'>;
}

type Finders = { [Name in keyof LookUps]?: (cache: Cache, key: string) => Facts[Name] };

function findSite({ complaints }: Cache, matches: (site: Site) => boolean): Site | undefined {
  const found = [...complaints.values()].find(matches);
  return found && { customer: found.customer, unit: found.unit };
}

/** Look-ups that are missing here can be answered only by the server. */
const finders: Finders = {
  customer: (cache, id) => findSite(cache, ({ customer }) => customer.id === id)?.customer,
  site: (cache, id) => findSite(cache, ({ unit }) => unit.id === id),
  siteBySerial: (cache, serial) => findSite(cache, ({ unit }) => unit.serialNo === serial),
  requestBySerial: ({ complaints }, serial) =>
    [...complaints.values()]
      .flatMap(({ partRequests }) => partRequests)
      .find(({ status, assignedSerial }) => status === 'approved' && assignedSerial === serial),
  user: ({ people }, id) => people.get(id),
  region: ({ regions }, id) => regions.get(id),
  model: ({ models }, id) => models.get(id),
  part: ({ parts }, id) => parts.get(id),
  slaRule: ({ slaRules }, priority) =>
    [...slaRules.values()].find((rule) => rule.priority === priority),
};

export function lookUp(cache: Cache, needs: Needs | undefined): Facts {
  const answers = listNeeds(needs).map(([name, key]) => [name, finders[name]?.(cache, key)]);
  const facts: Facts = Object.fromEntries(answers);
  return facts;
}
