import { breachSteps } from '@fsc/domain/sla/breach';
import { MINUTE_MS } from '@fsc/domain/time/calendar';
import sql from 'sql-template-tag';
import type { Job } from './job';

export const breachJob: Job = {
  name: 'SLA breaches',
  everyMs: 15 * MINUTE_MS,
  candidates: (now) => sql`
    select id from complaints where resolved_at is null and not sla_breached and due_at < ${now}`,
  decide: async (_tx, complaints, now) => complaints.flatMap((each) => breachSteps(each, now)),
};
