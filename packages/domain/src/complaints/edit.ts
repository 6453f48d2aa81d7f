import Joi from 'joi';
import { mayManage, mayWorkOn, supervises } from '../access/permissions';
import { update } from '../changes/change';
import { complaintCommand } from '../commands/command';
import { reason } from '../input/fields';
import { refuse } from '../refusals';
import { isStanding } from '../replacements/replacement';
import { breachSteps } from '../sla/breach';
import { addHours } from '../time/calendar';
import { serial } from '../units/serial';
import type { Complaint, Priority } from './complaint';
import { category, complaintId, description, nextAction, priority } from './fields';

type Edits = Partial<Pick<Complaint, 'category' | 'description' | 'nextAction'>>;

const editLabels = { category: 'Category', description: 'Description', nextAction: 'Next step' };

export const editComplaint = complaintCommand<{ complaintId: string } & Edits>({
  input: Joi.object({ complaintId, category, description, nextAction }),
  allow: mayWorkOn,
  decide({ complaint }, { complaintId: _id, ...edits }) {
    const change = update('complaints', complaint, edits);
    const detail = Object.entries(editLabels)
      .filter(([field]) => change.after?.[field] !== undefined)
      .map(([, label]) => label)
      .join(', ');
    return [{ action: 'editComplaint', detail, changes: [change] }];
  },
});

export const changePriority = complaintCommand<{ complaintId: string; priority: Priority }>({
  input: Joi.object({ complaintId, priority: priority.required() }),
  needs: (input) => ({ slaRule: input.priority }),
  allow: mayManage,
  decide({ complaint, slaRule, receivedAt }, input) {
    if (complaint.priority === input.priority) return [];
    if (!slaRule) return refuse('unknown-record');

    const dueAt = addHours(complaint.createdAt, slaRule.resolveHours);
    return [
      {
        action: 'changePriority',
        detail: `${complaint.priority} to ${input.priority}`,
        changes: [update('complaints', complaint, { priority: input.priority, dueAt })],
      },
      ...breachSteps({ ...complaint, dueAt }, receivedAt),
    ];
  },
});

interface Move {
  complaintId: string;
  serialNo: string;
  reason: string;
}

/** Puts right a complaint that was logged against the wrong unit. */
export const moveComplaint = complaintCommand<Move>({
  input: Joi.object({ complaintId, serialNo: serial.required(), reason: reason.required() }),
  needs: (input) => ({ siteBySerial: input.serialNo }),
  allow: supervises,
  decide({ actor, complaint, siteBySerial: site }, input) {
    if (complaint.replacements.some(isStanding)) return refuse('complaint-has-swap');
    if (!site || !supervises(actor, site.customer)) return refuse('unknown-serial', 'serialNo');

    const edits = { unitId: site.unit.id, customerId: site.customer.id };
    return [
      {
        action: 'moveComplaint',
        detail: `${complaint.unit.serialNo} to ${input.serialNo}: ${input.reason}`,
        site,
        changes: [update('complaints', complaint, edits)],
      },
    ];
  },
});
