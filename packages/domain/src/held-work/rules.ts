import Joi from 'joi';
import { mayWorkOn } from '../access/permissions';
import type { Person } from '../accounts/user';
import { insert } from '../changes/change';
import type { Step } from '../changes/step';
import type { Command } from '../commands/command';
import type { Complaint } from '../complaints/complaint';
import { complaintId } from '../complaints/fields';
import { id } from '../input/fields';
import type { Refusal } from '../refusals';
import type { HeldWork } from './held-work';

/** The held work that a supervisor saw, and now accepts or dismisses. */
export interface HeldWorkChoice {
  complaintId: string;
  ids: string[];
}

export const heldWorkChoice = Joi.object<HeldWorkChoice>({
  complaintId,
  ids: Joi.array().items(id()).min(1).max(1000).required(),
});

/** True for the refusals that queued work gets after its author lost the complaint, or after Close. */
export function isHoldableRefusal({ code }: Refusal): boolean {
  return code === 'not-permitted' || code === 'complaint-closed';
}

export function onceWorkedOn(person: Person, complaint: Complaint): boolean {
  const wasTheirs = [complaint.createdBy, complaint.assigneeId, ...complaint.formerAssigneeIds];
  return wasTheirs.includes(person.id) || mayWorkOn(person, complaint);
}

/** The command as it would be allowed if its author were still the technician on the job. */
export function asIfAssigned(command: Command): Command {
  return {
    ...command,
    allow({ actor, complaint, ...context }, input) {
      const technician: Person = { ...actor, role: 'technician', active: true };
      const theirs = complaint && { ...complaint, assigneeId: actor.id, status: 'Open' as const };
      return command.allow(
        { site: theirs, ...context, actor: technician, complaint: theirs },
        input,
      );
    },
  };
}

/** Holding changes nothing, so it is audited outside the complaint's chain, which may have ended. */
export function holdStep(complaint: Complaint, work: HeldWork): Step {
  return {
    action: 'holdWork',
    changes: [insert('heldWork', work)],
    notices: [
      {
        type: 'work-held',
        complaintId: complaint.id,
        supervisorsOf: complaint.regionId,
        // One alert for a whole outbox, however many requests carry it.
        oncePer: `${work.authorId} ${complaint.auditCount}`,
      },
    ],
  };
}
