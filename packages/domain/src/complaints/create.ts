import Joi from 'joi';
import { insert } from '../changes/change';
import type { Step } from '../changes/step';
import { command } from '../commands/command';
import { newCustomer } from '../customers/fields';
import { id, optional } from '../input/fields';
import { isRefusal, refuse } from '../refusals';
import { addHours } from '../time/calendar';
import { newUnit } from '../units/fields';
import { serial } from '../units/serial';
import { assign } from './assignment';
import type { Complaint } from './complaint';
import { assigneeId, category, description, priority } from './fields';
import { chooseSite, type SiteChoice } from './site-choice';

interface NewComplaint
  extends SiteChoice, Pick<Complaint, 'id' | 'category' | 'description' | 'priority'> {
  assigneeId?: string | null;
}

const untouched = {
  status: 'Open',
  assigneeId: null,
  formerAssigneeIds: [],
  nextAction: null,
  slaBreached: false,
  reopenCount: 0,
  resolvedAt: null,
  resolveReceivedAt: null,
  closedAt: null,
  snapshot: null,
  auditCount: 0,
  auditHash: null,
} satisfies Partial<Complaint>;

export const createComplaint = command<NewComplaint>({
  input: Joi.object({
    id: id().required(),
    serialNo: serial.required(),
    customer: newCustomer,
    unit: newUnit,
    category: category.required(),
    description: description.required(),
    priority: priority.required(),
    assigneeId: optional(assigneeId),
  }).and('customer', 'unit'),

  complaintIdOf: (input) => input.id,

  needs: (input, existing) => ({
    siteBySerial: input.serialNo,
    site: input.unit?.id,
    customer: input.customer?.id,
    requestBySerial: input.unit && input.serialNo,
    region: input.customer?.regionId,
    model: input.unit?.modelId,
    slaRule: input.priority,
    user: input.assigneeId,
    ticketNo: existing ? null : input.id,
  }),

  allow: ({ actor }) => actor.role !== null,

  decide(context, input) {
    const { actor, at, receivedAt, slaRule, complaint: existing } = context;
    if (existing) return existing.createdBy === actor.id ? [] : refuse('id-in-use');
    if (!slaRule) return refuse('unknown-record');

    const chosen = chooseSite(context, input);
    if (isRefusal(chosen)) return chosen;
    const { customer, unit } = chosen.site;

    const complaint: Complaint = {
      ...untouched,
      id: input.id,
      ticketNo: context.ticketNo ?? null,
      customerId: customer.id,
      unitId: unit.id,
      regionId: customer.regionId,
      category: input.category,
      description: input.description,
      priority: input.priority,
      dueAt: addHours(at, slaRule.resolveHours),
      createdBy: actor.id,
      createdAt: at,
      receivedAt,
    };
    const created: Step = {
      action: 'createComplaint',
      complaint,
      site: chosen.site,
      changes: [...chosen.changes, insert('complaints', complaint)],
    };
    if (!input.assigneeId) {
      return [{ ...created, notices: [{ type: 'unassigned', supervisorsOf: customer.regionId }] }];
    }

    const assigned = assign(actor, complaint, context.user, []);
    return isRefusal(assigned) ? assigned : [created, assigned];
  },
});
