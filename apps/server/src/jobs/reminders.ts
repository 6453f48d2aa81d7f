import { reminderSteps, reminderWindow } from '@fsc/domain/notifications/reminder';
import { MINUTE_MS } from '@fsc/domain/time/calendar';
import type { Visit } from '@fsc/domain/visits/visit';
import { groupBy } from 'es-toolkit';
import sql from 'sql-template-tag';
import { fieldsOf } from '../database/json';
import type { Job } from './job';

export const reminderJob: Job = {
  name: 'Visit reminders',
  everyMs: MINUTE_MS,
  candidates(now) {
    const { from, to } = reminderWindow(now);
    return sql`
      select distinct complaint_id as id from visits
      where not reminded and check_in_at is null and cancel_reason is null
        and planned_at between ${from} and ${to}`;
  },
  async decide(tx, complaints, now) {
    const visits = await tx.rows<Visit>(sql`
      select ${fieldsOf('visits', 'v')} from visits v
      where v.complaint_id = any(${complaints.map(({ id }) => id)}) order by v.position`);
    const visitsOf = groupBy(visits, ({ complaintId }) => complaintId);
    return complaints.flatMap((each) => reminderSteps(each, visitsOf[each.id] ?? [], now));
  },
};
