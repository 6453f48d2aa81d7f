import sql, { join, raw, type Sql } from 'sql-template-tag';
import { unionReadableBy } from '../access/scope-sql';
import { allOf } from '../search/filter-sql';
import { afterCursor, cursor, newestFirst } from '../search/page-sql';
import { onePage, type Exporter, type Selection } from './exporter';

function nameOfUser(column: Sql): Sql {
  return sql`(select name from users where id = ${column})`;
}

/** `siteOf` for one field: a Closed complaint reads `path` from its snapshot. */
function selectSiteField(path: string, current: Sql): Sql {
  return sql`coalesce(c.snapshot #>> ${path.split('.')}, ${current})`;
}

const siteColumns = {
  customerName: selectSiteField('customer.name', sql`cu.name`),
  phone: selectSiteField('customer.phone', sql`cu.phone`),
  address: selectSiteField('customer.address', sql`cu.address`),
  region: sql`(select name from regions where id = c.region_id)`,
  model: sql`m.name`,
};

function nextComplaints({ reader, matching, after }: Selection, also?: Sql): Sql {
  const wanted = allOf([matching, after && afterCursor(after), also]);
  const candidates = unionReadableBy(
    reader,
    (readable) =>
      sql`select * from complaints c where ${readable} and ${wanted} ${newestFirst} ${onePage}`,
  );
  return sql`
    (select * from (${candidates}) c ${newestFirst} ${onePage}) c
    join customers cu on cu.id = c.customer_id
    join units u on u.id = c.unit_id
    join models m on m.id = ${selectSiteField('unit.modelId', sql`u.model_id::text`)}::uuid`;
}

function exporterOf(columns: Record<string, Sql>, rows: (selection: Selection) => Sql): Exporter {
  const list = Object.entries(columns).map(([name, value]) => sql`${value} as "${raw(name)}"`);
  return {
    headings: Object.keys(columns),
    page: (selection) => sql`select ${cursor} as cursor, ${join(list)} from ${rows(selection)}`,
  };
}

export const complaintExporter = exporterOf(
  {
    ticketNo: sql`c.ticket_no`,
    status: sql`c.status`,
    priority: sql`c.priority`,
    category: sql`c.category`,
    description: sql`c.description`,
    ...siteColumns,
    serialNo: selectSiteField('unit.serialNo', sql`u.serial_no`),
    assignee: nameOfUser(sql`c.assignee_id`),
    nextAction: sql`c.next_action`,
    createdAt: sql`c.created_at`,
    dueAt: sql`c.due_at`,
    resolvedAt: sql`c.resolved_at`,
    closedAt: sql`c.closed_at`,
    slaBreached: sql`c.sla_breached`,
    reopenCount: sql`c.reopen_count`,
  },
  (selection) => sql`${nextComplaints(selection)} ${newestFirst}`,
);

const hasSwap = sql`exists (select from replacements r where r.complaint_id = c.id)`;

export const replacementExporter = exporterOf(
  {
    ticketNo: sql`c.ticket_no`,
    oldSerial: sql`r.old_serial`,
    newSerial: sql`r.new_serial`,
    createdAt: sql`r.created_at`,
    underWarranty: sql`r.under_warranty`,
    warrantyEnd: sql`r.warranty_end`,
    ...siteColumns,
    manufacturer: sql`m.manufacturer`,
    replacedBy: nameOfUser(sql`r.created_by`),
    voidReason: sql`r.void_reason`,
  },
  (selection) => sql`
    ${nextComplaints(selection, hasSwap)}
    join replacements r on r.complaint_id = c.id
    ${newestFirst}, r.position desc`,
);
