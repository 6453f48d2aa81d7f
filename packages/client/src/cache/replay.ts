import type { Person } from '@fsc/domain/accounts/user';
import { timelineEntryOf } from '@fsc/domain/audit/timeline';
import { applyToComplaints, fileOpenedBy } from '@fsc/domain/changes/apply';
import type { Step } from '@fsc/domain/changes/step';
import { evaluate, type Decision } from '@fsc/domain/commands/command';
import { commands } from '@fsc/domain/commands/registry';
import type { ComplaintDocument } from '@fsc/domain/complaints/document';
import { isRefusal, refuse } from '@fsc/domain/refusals';
import { needsAttention, type OutboxEntry } from '../outbox/entry';
import { lookUp, type Cache } from './look-ups';

export type SyncMark = 'pending' | 'attention';

/** What the screens show: confirmed complaints with the outbox replayed on top. */
export interface View {
  complaints: ReadonlyMap<string, ComplaintDocument>;
  /** The complaints and records that have unsent work, by id. */
  marks: ReadonlyMap<string, SyncMark>;
}

/** All that a command's rules can know on this device. */
export interface Scene extends Cache {
  actor: Person;
  timeZone: string;
}

type Action = Pick<OutboxEntry, 'name' | 'input' | 'complaintId' | 'at'>;

/**
 * Runs a command's rules against what this device knows. Every screen depends on this, so a stored
 * command that makes a rule throw is only turned down.
 */
export function decideLocally(scene: Scene, { name, input, complaintId, at }: Action): Decision {
  const { actor, timeZone } = scene;
  const command = commands[name];
  const complaint = scene.complaints.get(complaintId ?? '');
  try {
    const facts = lookUp(scene, command.needs?.(input, complaint));
    return evaluate(command, { ...facts, actor, complaint, at, receivedAt: at, timeZone }, input);
  } catch {
    return refuse('app-fault');
  }
}

/** A refused record stays in view for correction. A refused edit must not hide confirmed values. */
function isRefusedEdit({ state }: OutboxEntry, steps: Step[]): boolean {
  const insertsRow = ({ changes }: Step): boolean => changes.some(({ before }) => before === null);
  return state === 'refused' && !steps.some(insertsRow);
}

/** A command that no longer replays changes nothing here. Only the server can refuse it. */
function playOn(view: View, confirmed: Scene, entries: OutboxEntry[]): View {
  const complaints = new Map(view.complaints);
  const marks = new Map(view.marks);
  const scene = { ...confirmed, complaints };

  for (const entry of entries.filter(({ state }) => state !== 'dropped')) {
    const decision = decideLocally(scene, entry);
    const steps = isRefusal(decision) ? [] : decision;
    const visibleSteps = isRefusedEdit(entry, steps) ? [] : steps;

    for (const step of visibleSteps) {
      const created = fileOpenedBy(step);
      if (created) complaints.set(created.id, { ...created, audit: [], history: [], people: {} });
      applyToComplaints(complaints, step);

      const complaint = complaints.get(step.complaint?.id ?? '');
      const event = timelineEntryOf(step, scene.actor.id, entry.at);
      if (complaint)
        complaints.set(complaint.id, { ...complaint, audit: [...complaint.audit, event] });
    }

    const recordIds = steps.flatMap(({ changes }) => changes.map(({ id }) => id));
    for (const id of [entry.complaintId, ...recordIds]) {
      if (id && marks.get(id) !== 'attention') {
        marks.set(id, needsAttention(entry) ? 'attention' : 'pending');
      }
    }
  }
  return { complaints, marks };
}

export interface Replay {
  confirmed: Scene;
  outbox: OutboxEntry[];
  view: View;
}

/** When the outbox has only grown since `last`, only the new commands are played. */
export function replay({ confirmed, outbox }: Omit<Replay, 'view'>, last?: Replay): Replay {
  const hasOnlyGrown =
    last?.confirmed === confirmed && last.outbox.every((entry, index) => entry === outbox[index]);
  const view = hasOnlyGrown
    ? playOn(last.view, confirmed, outbox.slice(last.outbox.length))
    : playOn({ complaints: confirmed.complaints, marks: new Map() }, confirmed, outbox);
  return { confirmed, outbox, view };
}
