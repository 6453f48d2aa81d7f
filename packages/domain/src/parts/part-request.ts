import { update } from '../changes/change';
import type { Step } from '../changes/step';
import type { Instant } from '../time/calendar';

export const partRequestLabels = {
  requested: 'Requested',
  approved: 'Approved',
  rejected: 'Rejected',
  installed: 'Installed',
  cancelled: 'Cancelled',
} as const;

export interface PartRequest {
  id: string;
  complaintId: string;
  partId: string;
  qty: number;
  reason: string;
  status: keyof typeof partRequestLabels;
  assignedSerial: string | null;
  requestedBy: string;
  decidedBy: string | null;
  /** What was said when the request was decided or cancelled. */
  note: string | null;
  createdAt: Instant;
  receivedAt: Instant;
}

/** A request that is still waiting to be decided or fitted. */
export function isLive({ status }: PartRequest): boolean {
  return status === 'requested' || status === 'approved';
}

export function cancelRequestStep(request: PartRequest, reason: string): Step {
  const changes = [update('partRequests', request, { status: 'cancelled', note: reason })];
  return { action: 'cancelPartRequest', detail: reason, changes };
}
