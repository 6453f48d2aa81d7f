import type { Outcome } from '@fsc/domain/sync/protocol';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import type { AuditedStep } from '../audit/chain';
import { insertNotifications } from '../notifications/recipients';
import { groupMergeableSteps, insertRows, rowWrites } from './row-writes';

export interface Receipt {
  userId: string;
  key: string;
  answer: Outcome;
}

function insertAll(table: string, rows: object[]): Sql[] {
  const [first] = rows;
  return first ? [insertRows(table, Object.keys(first), rows)] : [];
}

/**
 * One statement that saves the steps' rows, audit events and notifications, and the receipts.
 * It returns the new notifications' ids.
 */
export function saveStatement(steps: AuditedStep[], receipts: Receipt[] = []): Sql {
  const events = steps.map(({ event }) => event);
  const writes = [
    ...rowWrites(steps.flatMap(({ changes }) => changes)),
    ...insertAll('auditEvents', events),
    ...insertAll('receipts', receipts),
  ].map((write, index) => sql`${raw(`write${index}`)} as (${write})`);

  return sql`with ${join(writes)} ${insertNotifications(steps) ?? sql`select where false`}`;
}

/** The statements that save `steps` and `receipts`, in order. There is usually one. */
export function buildSaveStatements(steps: AuditedStep[], receipts: Receipt[]): Sql[] {
  const [firstGroup = [], ...otherGroups] = groupMergeableSteps(steps);
  return [saveStatement(firstGroup, receipts), ...otherGroups.map((group) => saveStatement(group))];
}
