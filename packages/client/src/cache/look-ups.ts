import { listNeeds, type Facts, type LookUps, type Needs } from '@fsc/domain/commands/look-ups';
import type { ComplaintDocument } from '@fsc/domain/complaints/document';
import type { Site } from '@fsc/domain/units/unit';
import type { Getter } from 'jotai/vanilla';
import type { CatalogueAtoms } from './catalogues';

export interface Cache {
  complaints: ReadonlyMap<string, ComplaintDocument>;
  catalogues: CatalogueAtoms;
  get: Getter;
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
  user: ({ get, catalogues }, id) => get(catalogues.people).get(id),
  region: ({ get, catalogues }, id) => get(catalogues.regions).get(id),
  model: ({ get, catalogues }, id) => get(catalogues.models).get(id),
  part: ({ get, catalogues }, id) => get(catalogues.parts).get(id),
  slaRule: ({ get, catalogues }, priority) =>
    [...get(catalogues.slaRules).values()].find((rule) => rule.priority === priority),
};

export function lookUp(cache: Cache, needs: Needs | undefined): Facts {
  const answers = listNeeds(needs).map(([name, key]) => [name, finders[name]?.(cache, key)]);
  const facts: Facts = Object.fromEntries(answers);
  return facts;
}
