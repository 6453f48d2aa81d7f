import Joi from 'joi';
import { mayManage, mayWorkOn } from '../access/permissions';
import { insert, update } from '../changes/change';
import { complaintCommand, type ComplaintContext, type RecordRef } from '../commands/command';
import type { Needs } from '../commands/look-ups';
import { recordRef } from '../complaints/fields';
import { id, oneOf, optional, reason, text, wholeNumber } from '../input/fields';
import { refuse } from '../refusals';
import { serial } from '../units/serial';
import { cancelRequestStep, isLive, partRequestLabels, type PartRequest } from './part-request';

interface StockSerial extends RecordRef {
  assignedSerial?: string | null;
}

function requestIn({ complaint }: ComplaintContext, input: RecordRef): PartRequest | undefined {
  return complaint.partRequests.find((request) => request.id === input.id);
}

function holdersOfSerial({ assignedSerial }: StockSerial): Needs {
  return { siteBySerial: assignedSerial, requestBySerial: assignedSerial };
}

/** A stock serial sits on one live request and on no unit. */
function isSerialTaken(context: ComplaintContext, request: PartRequest): boolean {
  const { siteBySerial, requestBySerial = request } = context;
  return siteBySerial !== undefined || requestBySerial.id !== request.id;
}

type NewRequest = RecordRef & Pick<PartRequest, 'partId' | 'qty' | 'reason'>;

export const requestPart = complaintCommand<NewRequest>({
  input: Joi.object({
    ...recordRef,
    partId: id(refuse('unknown-part').detail).required(),
    qty: wholeNumber('Quantity', 1, 99).required(),
    reason: reason.required(),
  }),
  adds: 'partRequests',
  needs: (input) => ({ part: input.partId }),
  allow: mayWorkOn,
  decide({ actor, complaint, part, at, receivedAt }, input) {
    if (!part) return refuse('unknown-part', 'partId');
    const request: PartRequest = {
      ...input,
      status: 'requested',
      assignedSerial: null,
      requestedBy: actor.id,
      decidedBy: null,
      note: null,
      createdAt: at,
      receivedAt,
    };
    return [
      {
        action: 'requestPart',
        detail: `${input.qty} × ${part.name}`,
        changes: [insert('partRequests', request)],
        notices: [{ type: 'part-requested', supervisorsOf: complaint.regionId }],
      },
    ];
  },
});

interface PartDecision extends StockSerial {
  status: 'approved' | 'rejected';
  note?: string | null;
}

export const decidePart = complaintCommand<PartDecision>({
  input: Joi.object({
    ...recordRef,
    status: oneOf('Status must be approved or rejected', ['approved', 'rejected']).required(),
    assignedSerial: optional(serial),
    note: optional(text('Note', 500)),
  }),
  needs: holdersOfSerial,
  allow: mayManage,
  decide(context, input) {
    const request = requestIn(context, input);
    if (!request) return refuse('unknown-record');
    if (request.status !== 'requested') return refuse('request-decided');

    const { status, note } = input;
    const assignedSerial = status === 'approved' ? input.assignedSerial : null;
    if (assignedSerial && isSerialTaken(context, request)) {
      return refuse('serial-in-use', 'assignedSerial');
    }
    const decidedBy = context.actor.id;
    const userId = context.complaint.assigneeId ?? request.requestedBy;
    return [
      {
        action: 'decidePart',
        detail: [partRequestLabels[status], note].filter(Boolean).join(': '),
        changes: [update('partRequests', request, { status, assignedSerial, note, decidedBy })],
        notices: [{ type: 'part-decided', userId }],
      },
    ];
  },
});

export const assignStockSerial = complaintCommand<StockSerial>({
  input: Joi.object({ ...recordRef, assignedSerial: optional(serial).required() }),
  needs: holdersOfSerial,
  allow: mayManage,
  decide(context, { assignedSerial, ...input }) {
    const request = requestIn(context, input);
    if (request?.status !== 'approved') return refuse('request-not-approved');
    if (isSerialTaken(context, request)) return refuse('serial-in-use', 'assignedSerial');
    const changes = [update('partRequests', request, { assignedSerial })];
    return [{ action: 'assignStockSerial', detail: assignedSerial, changes }];
  },
});

export const installPart = complaintCommand<RecordRef>({
  input: Joi.object(recordRef),
  allow: mayWorkOn,
  decide(context, input) {
    const request = requestIn(context, input);
    if (request?.status === 'installed') return [];
    if (request?.status !== 'approved') return refuse('request-not-approved');
    const changes = [update('partRequests', request, { status: 'installed' })];
    return [{ action: 'installPart', changes }];
  },
});

export const cancelPartRequest = complaintCommand<RecordRef & { reason: string }>({
  input: Joi.object({ ...recordRef, reason: reason.required() }),
  allow: mayWorkOn,
  decide(context, input) {
    const request = requestIn(context, input);
    if (!request) return refuse('unknown-record');
    if (!isLive(request)) return refuse('request-finished');
    return [cancelRequestStep(request, input.reason)];
  },
});
