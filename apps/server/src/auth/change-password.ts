import sql from 'sql-template-tag';
import { inJournal } from '../journal/journal';
import type { Services } from '../services';
import { hashPassword } from './passwords';
import type { Claims } from './tokens';

/** Sets the caller's own password and signs their other devices out. */
export async function changePassword(
  services: Services,
  { sub: userId, sid }: Claims,
  password: string,
): Promise<void> {
  const passwordHash = await hashPassword(password);
  await inJournal(services, async (journal) => {
    await journal.tx.rows(sql`
      with others as (delete from sessions where user_id = ${userId} and id <> ${sid})
      update users set password_hash = ${passwordHash}, must_change_password = false
      where id = ${userId}`);
    journal.record([{ action: 'changePassword', changes: [] }], { actorId: userId });
  });
  services.bus.publish([{ kind: 'user', userId, message: { type: 'stale' } }]);
}
