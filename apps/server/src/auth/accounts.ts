import type { SignedInUser } from '@fsc/domain/accounts/user';
import { RefusalError, type RefusalCode } from '@fsc/domain/refusals';
import sql from 'sql-template-tag';
import type { Queryable } from '../database/database';
import { fieldsOf } from '../database/json';
import { isOneOf } from '../database/one-of';
import type { Services } from '../services';
import type { Claims } from './tokens';

/** The audience of access tokens. Upload tickets and media links have their own. */
export const API = 'api';

export const signedInUserFields = sql`
  ${fieldsOf('users', 'u')}, u.must_change_password as "mustChangePassword"`;

export interface Caller {
  user: SignedInUser;
  claims: Claims;
}

/** The accounts behind those sessions that still exist, as they are now, by session id. */
export async function accountsOfSessions(
  db: Queryable,
  sessionIds: string[],
): Promise<Map<string, SignedInUser>> {
  const rows = await db.rows<SignedInUser & { sid: string }>(sql`
    select s.id as sid, ${signedInUserFields}
    from sessions s join users u on u.id = s.user_id
    where s.id ${isOneOf(sessionIds)}`);
  return new Map(rows.map(({ sid, ...user }) => [sid, user]));
}

/** Why a token no longer speaks for its account, if it does not. */
export function lapseOf({ user, claims }: Caller): RefusalCode | undefined {
  if (!user.active) return 'account-deactivated';
  return user.role === claims.role ? undefined : 'sign-in-required';
}

/** Why a signed-in user can read and write nothing yet, if so. */
export function obstacleOf(user: SignedInUser): RefusalCode | undefined {
  if (user.mustChangePassword) return 'password-change-required';
  return user.role ? undefined : 'no-role';
}

/** Checks a token, and then its account in the database, so that a change applies at once. */
export async function authenticate(
  { db, tokens }: Services,
  token: string,
  audience: string,
): Promise<Caller> {
  const claims = tokens.verify(token, audience);
  const user = claims && (await accountsOfSessions(db, [claims.sid])).get(claims.sid);
  if (!claims || !user) throw new RefusalError('sign-in-required');

  const lapse = lapseOf({ user, claims });
  if (lapse) throw new RefusalError(lapse);
  return { user, claims };
}
