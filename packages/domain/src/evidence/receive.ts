import { update } from '../changes/change';
import type { Step } from '../changes/step';
import type { Complaint } from '../complaints/complaint';
import { evidenceTitle, type Evidence } from './evidence';

/** The server's own step, once it holds an item's verified bytes. */
export function receiveEvidence(complaint: Complaint, item: Evidence): Step {
  const step: Step = {
    action: 'receiveEvidence',
    detail: evidenceTitle(item),
    changes: [update('evidence', item, { uploadState: 'done' })],
  };
  if (complaint.status !== 'Closed') return { ...step, complaint };

  // The chain ended at Close, so this is audited outside it. An empty update renews the version.
  return { ...step, changes: [...step.changes, update('complaints', complaint, {})] };
}
