import { commands, type CommandName, type InputOf } from '@fsc/domain/commands/registry';
import { isHoldableRefusal } from '@fsc/domain/held-work/rules';
import { validate } from '@fsc/domain/input/validate';
import { isRefusal, refuse, type Refusal } from '@fsc/domain/refusals';
import type { Instant } from '@fsc/domain/time/calendar';
import { makingRoom } from '../cache/make-room';
import { decideLocally } from '../cache/replay';
import type { Workspace } from '../workspace';
import { askServerFirst } from './ask-first';
import { needsAttention, type OutboxEntry } from './entry';

/** A command's fields as a form holds them. The command's schema checks and converts the values. */
export type Typed<Name extends CommandName> = { [Field in keyof InputOf<Name>]?: unknown };

/** Each call resolves once its change is on disk, or else with the reason that it was not saved. */
export interface Outbox {
  /**
   * `at` is for work that happened before it could be saved, such as a check-in awaiting a fix. It is
   * queued even if the complaint has since been reassigned or Closed, so that the server can hold it.
   */
  submit: <Name extends CommandName>(
    name: Name,
    input: Typed<Name>,
    at?: Instant,
  ) => Promise<Refusal | undefined>;
  /** Sends a refused entry again with other input. It keeps its time and its place in the queue. */
  correct: (entry: OutboxEntry, input: object) => Promise<Refusal | undefined>;
  retry: (entry: OutboxEntry) => Promise<Refusal | undefined>;
  discard: (entry: Pick<OutboxEntry, 'id'>) => Promise<Refusal | undefined>;
}

type MakeEdit = Parameters<Workspace['outbox']['change']>[0];

export function createOutbox(workspace: Workspace, sync: () => Promise<void>): Outbox {
  const { platform, store, state, now } = workspace;

  async function save(
    makeEdit: MakeEdit,
    complaintId?: string | null,
  ): Promise<Refusal | undefined> {
    try {
      await makingRoom(workspace, () => workspace.outbox.change(makeEdit), complaintId);
    } catch {
      return refuse('not-saved');
    }
    void sync();
    return undefined;
  }

  async function validateAndSave(
    name: CommandName,
    typed: object,
    saveInput: (input: object) => Promise<Refusal | undefined>,
  ): Promise<Refusal | undefined> {
    const { value, refusal } = validate(commands[name].input, typed);
    if (refusal) return refusal;

    // JSON drops `undefined` fields, so replay sees exactly the input that the server will receive.
    const input: object = JSON.parse(JSON.stringify(value));
    return (await askServerFirst(workspace, sync, { name, input })) ?? saveInput(input);
  }

  /** Decided while the outbox is locked, so that a second tap sees the first. */
  async function enqueue(
    name: CommandName,
    input: object,
    at: Instant,
    isDeferred: boolean,
  ): Promise<Refusal | undefined> {
    const key = platform.newId();
    const action = {
      id: key,
      key,
      name,
      input,
      at,
      complaintId: commands[name].complaintIdOf(input),
    };
    let refusal: Refusal | undefined;

    const unsaved = await save((_entries, revision) => {
      // Even after the counter was damaged, new work goes behind the old.
      const position = Math.max(revision, (store.get(state.unsent).at(-1)?.position ?? 0) + 1);
      const { complaints } = store.get(state.view);
      const decision = decideLocally({ ...store.get(state.confirmed), complaints }, action);
      const hasNoEffect = !isRefusal(decision) && decision.length === 0;
      refusal = isRefusal(decision) ? decision : undefined;
      if (isDeferred && refusal && isHoldableRefusal(refusal)) refusal = undefined;
      if (refusal || hasNoEffect) return {};
      return { put: [[action.id, { ...action, position, state: 'pending' }]] };
    }, action.complaintId);
    return refusal ?? unsaved;
  }

  /** A refusal is its key's answer for good, so sending again takes a new key. A bug left none. */
  function resend({ id }: OutboxEntry, input?: object): Promise<Refusal | undefined> {
    return save((entries) => {
      const entry = entries.get(id);
      if (!entry || !needsAttention(entry)) return {};
      const key = entry.state === 'failed' && !input ? entry.key : platform.newId();
      const { refusal: _answered, ...kept } = entry;
      return { put: [[id, { ...kept, key, input: input ?? entry.input, state: 'pending' }]] };
    });
  }

  return {
    submit(name, typed, at) {
      const happenedAt = at ?? now();
      const isDeferred = at !== undefined;
      return validateAndSave(name, typed, (input) => enqueue(name, input, happenedAt, isDeferred));
    },
    correct: (entry, typed) => validateAndSave(entry.name, typed, (input) => resend(entry, input)),
    retry: (entry) => resend(entry),
    // A pending entry may have reached the server already, so it cannot be taken back.
    async discard({ id }) {
      let discarded: OutboxEntry | undefined;
      const unsaved = await save((entries) => {
        if (entries.get(id)?.state === 'pending') return {};
        discarded = entries.get(id);
        return { remove: [id] };
      });
      if (discarded && !unsaved) workspace.events.emit('discarded', discarded);
      return unsaved;
    },
  };
}
