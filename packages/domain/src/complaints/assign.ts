import Joi from 'joi';
import { mayManage } from '../access/permissions';
import { complaintCommand } from '../commands/command';
import { isRefusal } from '../refusals';
import { assign } from './assignment';
import { assigneeId, complaintId } from './fields';

export const assignComplaint = complaintCommand<{ complaintId: string; assigneeId: string }>({
  input: Joi.object({ complaintId, assigneeId: assigneeId.required() }),
  needs: (input) => ({ user: input.assigneeId }),
  allow: mayManage,
  decide({ actor, complaint, user }, input) {
    if (complaint.assigneeId === input.assigneeId) return [];
    const assigned = assign(actor, complaint, user, complaint.visits);
    return isRefusal(assigned) ? assigned : [assigned];
  },
});
