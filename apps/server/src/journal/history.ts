import type { Change } from '@fsc/domain/changes/change';
import type { Step } from '@fsc/domain/changes/step';
import { historyFields } from '@fsc/domain/complaints/document';
import { compact, uniq } from 'es-toolkit';

function showsInHistory({ table, before, after }: Change): boolean {
  if (table === 'complaints') return historyFields.some((field) => after && field in after);
  if (table === 'partRequests') return [before?.status, after?.status].includes('installed');
  return table === 'replacements';
}

/**
 * A unit's other complaints carry this one in their service history. An empty update of the unit
 * gives all of them a new version.
 */
export function withHistoryRenewed<Kind extends Step>(step: Kind): Kind {
  if (!step.complaint || !step.changes.some(showsInHistory)) return step;
  const unitIds = uniq(compact([step.complaint.unitId, step.site?.unit.id]));
  const renewals = unitIds.map((id): Change => ({ table: 'units', id, before: {}, after: {} }));
  return { ...step, changes: [...step.changes, ...renewals] };
}
