import type { PasswordReset } from '@fsc/domain/accounts/account';
import type { Action } from '@fsc/domain/audit/actions';
import { RefusalError } from '@fsc/domain/refusals';
import sql from 'sql-template-tag';
import { valueOf } from '../database/database';
import { hashPassword } from '../auth/passwords';
import { inJournal, type Journal } from '../journal/journal';
import type { Services } from '../services';
import { newTemporaryPassword } from './temporary-password';

export interface Revocation {
  userId: string;
  actorId: string;
}

/** The journal announces any change to a user, which closes the sockets of these sessions. */
async function endSessions(
  journal: Journal,
  action: Action,
  { userId, actorId }: Revocation,
): Promise<void> {
  const username = await valueOf<string>(
    journal.tx,
    sql`
      with ended as (delete from sessions where user_id = ${userId})
      select external_id as value from users where id = ${userId}`,
  );
  if (!username) throw new RefusalError('unknown-record');

  // The change names the user and holds no field, so no hash reaches the audit trail.
  const change = { table: 'users', id: userId, before: {}, after: {} } as const;
  journal.record([{ action, detail: username, changes: [change] }], { actorId });
}

export function signOutEverywhere(services: Services, revocation: Revocation): Promise<void> {
  return inJournal(services, (journal) => endSessions(journal, 'signOutEverywhere', revocation));
}

/** Also forgets wrong guesses, since someone who needs a reset has usually made a few. */
export async function resetPassword(
  services: Services,
  revocation: Revocation,
): Promise<PasswordReset> {
  const temporaryPassword = newTemporaryPassword();
  const passwordHash = await hashPassword(temporaryPassword);

  await inJournal(services, async (journal) => {
    await journal.tx.rows(sql`
      with reset as (
        update users set password_hash = ${passwordHash}, must_change_password = true
        where id = ${revocation.userId} returning external_id)
      delete from sign_in_guesses using reset where username = reset.external_id`);
    await endSessions(journal, 'resetPassword', revocation);
  });
  return { temporaryPassword };
}
