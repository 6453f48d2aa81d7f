import {
  digestOf,
  syncLimits,
  type Outcome,
  type SyncReply,
  type SyncRequest,
  type Version,
} from '@fsc/domain/sync/protocol';
import { afterOutcome, sortPending, type OutboxEntry } from '../outbox/entry';
import type { Workspace } from '../workspace';

/** About what one bar of signal carries well within the timeout. A larger command goes alone. */
const BATCH_CHARACTERS = 48_000;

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

function keptIds({ store, state }: Workspace, watchedIds: string[]): string[] {
  const withWork = store.get(state.unsent).flatMap(({ complaintId }) => complaintId ?? []);
  return [...new Set([...watchedIds, ...withWork])].slice(0, syncLimits.complaintsPerDevice);
}

async function settle(
  workspace: Workspace,
  sent: OutboxEntry[],
  outcomes: Outcome[],
): Promise<void> {
  const done: string[] = [];
  const turnedDown: OutboxEntry[] = [];
  for (const [index, entry] of sent.entries()) {
    const next = afterOutcome(entry, outcomes[index] ?? { outcome: 'waiting' });
    if (!next) done.push(entry.id);
    else if (next !== entry) turnedDown.push(next);
  }

  await workspace.outbox.change(() => ({
    remove: done,
    put: turnedDown.map((entry) => [entry.id, entry]),
  }));
  for (const entry of turnedDown) workspace.events.emit('turnedDown', entry);
}

/** Sends the outbox and fetches what differs, until the device holds what it should. */
export async function exchange(workspace: Workspace, watchedIds: string[]): Promise<void> {
  const { api, documents, outbox, signal } = workspace;
  const [held] = await Promise.all([documents.read(), outbox.read()]);
  let differs = held.size === 0;
  let batch = nextBatch(workspace);

  do {
    const request: SyncRequest = {
      commands: batch.map(({ key, name, input, at }) => ({ key, name, input, at })),
      keep: keptIds(workspace, watchedIds),
      versions: differs && batch.length === 0 ? heldVersions(workspace) : undefined,
    };
    const reply = await api.post<SyncReply>('/api/sync', request);
    if (signal.aborted) return;

    // Documents first: if the app is killed in between, the commands are simply sent again.
    await documents.change(() => ({
      put: reply.documents.map((document) => [document.key, document]),
      remove: reply.removed,
    }));
    await settle(workspace, batch, reply.outcomes);
    await workspace.onContact(reply);

    differs = request.versions
      ? reply.more
      : digestOf(Object.values(heldVersions(workspace))) !== reply.digest;
    batch = nextBatch(workspace);
  } while (!signal.aborted && (differs || batch.length > 0));
}
