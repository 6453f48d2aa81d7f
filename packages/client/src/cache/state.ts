import type { SignedInUser } from '@fsc/domain/accounts/user';
import type { ComplaintDocument } from '@fsc/domain/complaints/document';
import type { HeldWorkDocument } from '@fsc/domain/held-work/document';
import type { Notification } from '@fsc/domain/notifications/notification';
import type { Organisation } from '@fsc/domain/organisation';
import { isEqual, sortBy } from 'es-toolkit';
import { atom, type Atom } from 'jotai/vanilla';
import { selectAtom } from 'jotai/vanilla/utils';
import type { Profile } from '../account/profile';
import type { OutboxEntry } from '../outbox/entry';
import type { Shelf } from '../storage/shelf';
import { createCatalogueAtoms, type CatalogueAtoms } from './catalogues';
import { bodiesOf, selectAppliedKeys, type Documents } from './documents';
import { replay, type Scene, type View } from './replay';

/** Everything that screens read, derived from what is stored. */
export interface State {
  user: Atom<SignedInUser>;
  organisation: Atom<Organisation>;
  catalogues: CatalogueAtoms;
  inbox: Atom<Notification[]>;
  /** The user's own, and for a supervisor that of their complaints, in the order it was made. */
  heldWork: Atom<HeldWorkDocument[]>;
  /** The outbox, in the order that it was made. */
  unsent: Atom<OutboxEntry[]>;
  /** What the server has confirmed, without unsent work. */
  confirmed: Atom<Scene>;
  view: Atom<View>;
}

export function createState(
  profile: Atom<Profile>,
  documents: Documents,
  outbox: Shelf<OutboxEntry>,
): State {
  const user = selectAtom(profile, (latest) => latest.user, isEqual);
  const organisation = selectAtom(profile, (latest) => latest.organisation, isEqual);
  const catalogues = createCatalogueAtoms(documents);
  const inboxes = bodiesOf<Notification[]>(documents, 'inbox');
  const complaints = bodiesOf<ComplaintDocument>(documents, 'complaints');
  const heldWork = bodiesOf<HeldWorkDocument>(documents, 'heldWork');
  const unsent = atom((get) => sortBy([...get(outbox.entries).values()], ['position']));

  const confirmed = atom((get): Scene => ({
    complaints: new Map(get(complaints).map((each) => [each.id, each])),
    people: get(catalogues.people),
    regions: get(catalogues.regions),
    models: get(catalogues.models),
    parts: get(catalogues.parts),
    slaRules: get(catalogues.slaRules),
    actor: get(user),
    timeZone: get(organisation).timeZone,
  }));
  const appliedKeys = selectAppliedKeys(documents);
  const toReplay = atom((get) => {
    const applied = new Set(get(appliedKeys));
    return {
      confirmed: get(confirmed),
      outbox: get(unsent).filter(({ key }) => !applied.has(key)),
    };
  });
  const replayed = selectAtom(toReplay, replay);

  return {
    user,
    organisation,
    catalogues,
    inbox: atom((get) => get(inboxes).flat()),
    heldWork: atom((get) => sortBy(get(heldWork), ['position'])),
    unsent,
    confirmed,
    view: atom((get) => get(replayed).view),
  };
}
