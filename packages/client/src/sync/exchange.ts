import { isId } from '@fsc/domain/input/fields';
import { RefusalError } from '@fsc/domain/refusals';
import {
  complaintKey,
  digestOf,
  syncLimits,
  type Outcome,
  type SyncReply,
  type SyncRequest,
  type Version,
} from '@fsc/domain/sync/protocol';
import { groupBy } from 'es-toolkit';
import type { StoredDocument } from '../cache/documents';
import { makingRoom } from '../cache/make-room';
import { replay } from '../cache/replay';
import type { Api } from '../http/api';
import { afterOutcome, sortPending, type OutboxEntry } from '../outbox/entry';
import type { Workspace } from '../workspace';

/** About what one bar of signal carries well within the timeout. A larger command goes alone. */
const BATCH_CHARACTERS = 48_000;

/** The statuses that something in a request can cause: malformed, too large, or meeting a bug. */
const CONTENT_FAULTS = new Set([400, 413, 500]);

function nextBatch({ store, state }: Workspace): OutboxEntry[] {
  const batch: OutboxEntry[] = [];
  let size = 0;
  for (const entry of sortPending(store.get(state.unsent)).ready) {
    size += JSON.stringify(entry.input).length;
    const isFull = batch.length === syncLimits.commandsPerRequest || size > BATCH_CHARACTERS;
    if (isFull && batch.length > 0) break;
    batch.push(entry);
  }
  return batch;
}

function heldVersions({ store, documents }: Workspace): Record<string, Version> {
  const held = [...store.get(documents.entries).values()];
  return Object.fromEntries(held.map(({ key, version }) => [key, version]));
}

function keptIds({ store, state, watches }: Workspace): string[] {
  const wanted = [...store.get(watches.entries).values(), ...store.get(state.unsent)];
  const ids = new Set(wanted.flatMap(({ complaintId }) => complaintId ?? []));
  return [...ids].filter(isId).slice(0, syncLimits.complaintsPerDevice);
}

/**
 * The cached complaints that `batch` changes without naming them, as a unit edit does. Unless the
 * reply includes them, they show their old values once `batch` leaves the outbox.
 */
function findIdsToRefresh({ store, state }: Workspace, batch: OutboxEntry[]): string[] {
  const confirmed = store.get(state.confirmed);
  const { view } = replay({ confirmed, outbox: batch });
  const namedIds = new Set(batch.map(({ complaintId }) => complaintId));
  return [...confirmed.complaints.keys()]
    .filter((id) => !namedIds.has(id) && view.complaints.get(id) !== confirmed.complaints.get(id))
    .slice(0, syncLimits.documentsPerReply);
}

/** The documents of `reply`, each with the keys of the commands in `batch` that it includes. */
function addAppliedKeys(
  { documents, outcomes }: SyncReply,
  batch: OutboxEntry[],
): StoredDocument[] {
  const applied = batch.filter((_entry, index) => outcomes[index]?.outcome === 'applied');
  const byDocument = groupBy(applied, ({ complaintId }) => complaintKey(complaintId ?? ''));
  return documents.map((document) => ({
    ...document,
    appliedKeys: byDocument[document.key]?.map(({ key }) => key),
  }));
}

async function settle(
  workspace: Workspace,
  sent: OutboxEntry[],
  outcomes: Outcome[],
): Promise<void> {
  const { outbox, events } = workspace;
  const done: string[] = [];
  const turnedDown: OutboxEntry[] = [];
  for (const [index, entry] of sent.entries()) {
    const next = afterOutcome(entry, outcomes[index] ?? { outcome: 'waiting' });
    if (!next) done.push(entry.id);
    else if (next !== entry) turnedDown.push(next);
  }

  await makingRoom(workspace, () =>
    outbox.change(() => ({ remove: done, put: turnedDown.map((entry) => [entry.id, entry]) })),
  );
  for (const entry of turnedDown) events.emit('turnedDown', entry);
  if (outcomes.some(({ outcome }) => outcome === 'held')) events.emit('held');
}

/**
 * Sends a request, or as many of its commands as the server will take. One that gets a whole request
 * refused, as a proxy's size limit might, fails by itself and so holds up none of those behind it.
 */
async function send(api: Api, { commands = [], ...rest }: SyncRequest): Promise<SyncReply> {
  try {
    return await api.post<SyncReply>('/api/sync', { ...rest, commands });
  } catch (error) {
    const refusal = error instanceof RefusalError ? error.refusal : undefined;
    if (!refusal || !CONTENT_FAULTS.has(refusal.status) || commands.length === 0) throw error;

    const reply = await send(api, { ...rest, commands: commands.slice(0, commands.length / 2) });
    return commands.length > 1 ? reply : { ...reply, outcomes: [{ outcome: 'failed', refusal }] };
  }
}

/** Sends the outbox and fetches what differs, until the device holds what it should. */
export async function exchange(workspace: Workspace): Promise<void> {
  const { api, documents, outbox, watches, signal } = workspace;
  const [held] = await Promise.all([documents.read(), outbox.read(), watches.read()]);
  let differs = held.size === 0;
  let batch = nextBatch(workspace);

  do {
    const request: SyncRequest = {
      commands: batch.map(({ key, name, input, at }) => ({ key, name, input, at })),
      keep: keptIds(workspace),
      refresh: batch.length > 0 ? findIdsToRefresh(workspace, batch) : undefined,
      versions: differs && batch.length === 0 ? heldVersions(workspace) : undefined,
    };
    const sentAtMs = workspace.platform.now();
    const reply = await send(api, request);
    if (signal.aborted) return;

    // Documents first: if the app is killed in between, the commands are simply sent again.
    await documents.change(() => ({
      put: addAppliedKeys(reply, batch).map((document) => [document.key, document]),
      remove: reply.removed,
    }));
    if (reply.removed.length > 0) workspace.events.emit('accessInDoubt');
    await settle(workspace, batch, reply.outcomes);
    await workspace.onContact(reply, sentAtMs);

    differs = request.versions
      ? reply.more
      : digestOf(Object.values(heldVersions(workspace))) !== reply.digest;
    batch = nextBatch(workspace);
  } while (!signal.aborted && (differs || batch.length > 0));
}
