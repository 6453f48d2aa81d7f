import type { User } from '@fsc/domain/accounts/user';
import type { FirstPassword } from '@fsc/domain/transfers/report';
import sql from 'sql-template-tag';
import { hashPassword } from '../auth/passwords';
import type { Journal } from '../journal/journal';
import { newTemporaryPassword } from './temporary-password';

/** Gives temporary passwords to users that the journal has just recorded. */
export async function giveFirstPasswords(
  journal: Journal,
  users: User[],
): Promise<FirstPassword[]> {
  await journal.flush();
  const passwords: FirstPassword[] = [];
  // One hash at a time leaves the other threads to people who are signing in.
  for (const { id, externalId, name } of users) {
    const password = newTemporaryPassword();
    await journal.tx.rows(
      sql`update users set password_hash = ${await hashPassword(password)} where id = ${id}`,
    );
    passwords.push({ username: externalId, name, password });
  }
  return passwords;
}
