import { ticketLabel } from '@fsc/domain/complaints/complaint';
import type { ComplaintFile } from '@fsc/domain/complaints/document';
import sql, { type Sql } from 'sql-template-tag';
import { fileJson } from '../complaints/document-sql';
import type { Queryable } from '../database/database';
import type { Services } from '../services';
import type { AuditEvent } from './chain';
import { chainJson } from './chain-sql';
import { chainFaults } from './check-chain';
import { fileFaults, storedFilesOf } from './check-files';
import { recordFaults } from './check-records';

export interface Verdict {
  ticketNo: string;
  chain: AuditEvent[];
  fileCount: number;
  faults: string[];
}

interface Audited {
  complaint: ComplaintFile;
  chain: AuditEvent[];
}

/**
 * One statement reads the rows and their chain, so work done meanwhile cannot look like a fault.
 * The joins are outer, so that deleting a unit does not hide its complaints.
 */
function loadPage(db: Queryable, which: Sql, size: number): Promise<Audited[]> {
  return db.rows(
    sql`
      select ${fileJson} as complaint, ${chainJson} as chain
      from (select * from complaints c where ${which} order by c.ticket_no limit ${size}) c
      left join customers cu on cu.id = c.customer_id
      left join units u on u.id = c.unit_id
      order by c.ticket_no`,
    { planEachTime: true },
  );
}

/** Chains whose complaint is gone. The first event still knows its ticket number. */
async function findRemoved(db: Queryable): Promise<Verdict[]> {
  const orphans = await db.rows<{ ticketNo: string }>(sql`
    select coalesce(
      max(jsonb_path_query_first(a.changes, '$[*].after.ticketNo') #>> '{}'),
      a.complaint_id::text) as "ticketNo"
    from audit_events a
    where a.complaint_id is not null
      and not exists (select from complaints c where c.id = a.complaint_id)
    group by a.complaint_id order by 1`);
  const faults = ['the complaint was removed'];
  return orphans.map(({ ticketNo }) => ({ ticketNo, chain: [], fileCount: 0, faults }));
}

/** Checks one complaint, or all of them a page at a time. An unknown ticket gives no verdict. */
export async function* verifyComplaints(
  { db, media }: Pick<Services, 'db' | 'media'>,
  { ticketNo, pageSize = 200 }: { ticketNo?: string; pageSize?: number } = {},
): AsyncGenerator<Verdict> {
  let page = await loadPage(db, ticketNo ? sql`c.ticket_no = ${ticketNo}` : sql`true`, pageSize);

  while (page.length > 0) {
    for (const { complaint, chain } of page) {
      const files = storedFilesOf(complaint);
      const faults = [
        ...chainFaults(complaint, chain),
        ...recordFaults(complaint, chain),
        ...(await fileFaults(media, files)),
      ];
      yield { ticketNo: ticketLabel(complaint), chain, fileCount: files.length, faults };
    }
    if (ticketNo) return;
    page = await loadPage(db, sql`c.ticket_no > ${page.at(-1)?.complaint.ticketNo}`, pageSize);
  }

  const removed = await findRemoved(db);
  yield* removed.filter((verdict) => !ticketNo || verdict.ticketNo === ticketNo);
}
