import type { Outcome } from '@fsc/domain/sync/protocol';
import sql from 'sql-template-tag';
import type { Queryable } from '../database/database';
import { isOneOf } from '../database/one-of';
import type { Order } from './order';

/** The first answers to those of a user's orders that have been here before, by key. */
export async function findReceipts(
  tx: Queryable,
  userId: string,
  orders: Order[],
): Promise<Map<string, Outcome>> {
  const keys = orders.flatMap(({ key }) => key ?? []);
  if (keys.length === 0) return new Map();

  const rows = await tx.rows<{ key: string; answer: Outcome }>(sql`
    select key, answer from receipts where user_id = ${userId} and key ${isOneOf(keys)}`);
  return new Map(rows.map(({ key, answer }) => [key, answer]));
}
