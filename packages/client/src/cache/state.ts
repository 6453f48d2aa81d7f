import type { SignedInUser } from '@fsc/domain/accounts/user';
import type { ComplaintDocument } from '@fsc/domain/complaints/document';
import type { HeldWorkDocument } from '@fsc/domain/held-work/document';
import type { Notification } from '@fsc/domain/notifications/notification';
import type { Organisation } from '@fsc/domain/organisation';
import { isEqual, sortBy } from 'es-toolkit';
import { atom, type Atom, type Getter } from 'jotai/vanilla';
import { selectAtom } from 'jotai/vanilla/utils';
import type { Profile } from '../account/profile';
import type { OutboxEntry } from '../outbox/entry';
import type { Shelf } from '../storage/shelf';
import { createCatalogueAtoms, type CatalogueAtoms } from './catalogues';
import { bodiesOf, type Documents } from './documents';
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
  view: Atom<View>;
}

export function sceneOf(get: Getter, state: State, complaints: Scene['complaints']): Scene {
  const { catalogues, user, organisation } = state;
  return { get, catalogues, complaints, actor: get(user), timeZone: get(organisation).timeZone };
}

export function createState(
  profile: Atom<Profile>,
  documents: Documents,
  outbox: Shelf<OutboxEntry>,
): State {
  const inboxes = bodiesOf<Notification[]>(documents, 'inbox');
  const complaints = bodiesOf<ComplaintDocument>(documents, 'complaints');
  const heldWork = bodiesOf<HeldWorkDocument>(documents, 'heldWork');
  const confirmed = atom((get) => new Map(get(complaints).map((each) => [each.id, each])));

  const state: State = {
    user: selectAtom(profile, ({ user }) => user, isEqual),
    organisation: selectAtom(profile, ({ organisation }) => organisation, isEqual),
    catalogues: createCatalogueAtoms(documents),
    inbox: atom((get) => get(inboxes).flat()),
    heldWork: atom((get) => sortBy(get(heldWork), ['position'])),
    unsent: atom((get) => sortBy([...get(outbox.entries).values()], ['position'])),
    view: atom((get) => replay(sceneOf(get, state, get(confirmed)), get(state.unsent))),
  };
  return state;
}
