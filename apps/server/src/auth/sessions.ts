import { hash, randomBytes, randomUUID } from 'node:crypto';
import type { Grant } from '@fsc/domain/accounts/credentials';
import type { SignedInUser } from '@fsc/domain/accounts/user';
import { RefusalError } from '@fsc/domain/refusals';
import { MINUTE_MS } from '@fsc/domain/time/calendar';
import sql, { type Sql } from 'sql-template-tag';
import type { Services } from '../services';
import { API, signedInUserFields } from './accounts';

const ACCESS_TOKEN_MS = 15 * MINUTE_MS;

function isLive({ clock }: Services): Sql {
  return sql`last_used_at > ${clock.now()}::timestamptz - interval '30 days'`;
}

function grantFor({ tokens, settings, clock }: Services, user: SignedInUser, sid: string): Grant {
  return {
    accessToken: tokens.sign({ sub: user.id, role: user.role, sid }, API, ACCESS_TOKEN_MS),
    user,
    organisation: settings.organisation,
    serverTime: clock.now(),
  };
}

export async function startSession(
  services: Services,
  user: SignedInUser,
): Promise<Required<Grant>> {
  const id = randomUUID();
  const refreshToken = randomBytes(32).toString('base64url');
  await services.db.rows(sql`
    with expired as (delete from sessions where user_id = ${user.id} and not ${isLive(services)})
    insert into sessions (id, user_id, refresh_token_hash, last_used_at)
    values (${id}, ${user.id}, ${hash('sha256', refreshToken)}, ${services.clock.now()})`);
  return { ...grantFor(services, user, id), refreshToken };
}

/** The refresh token is not rotated, so a reply that is lost on the way signs nobody out. */
export async function refreshSession(services: Services, refreshToken: string): Promise<Grant> {
  const [row] = await services.db.rows<SignedInUser & { sid: string }>(sql`
    update sessions s set last_used_at = ${services.clock.now()}
    from users u
    where u.id = s.user_id
      and s.refresh_token_hash = ${hash('sha256', refreshToken)} and ${isLive(services)}
    returning s.id as sid, ${signedInUserFields}`);
  if (!row) throw new RefusalError('sign-in-required');

  const { sid, ...user } = row;
  if (!user.active) throw new RefusalError('account-deactivated');
  return grantFor(services, user, sid);
}

export async function endSession({ db, bus }: Services, refreshToken: string): Promise<void> {
  const ended = await db.rows<{ userId: string }>(sql`
    delete from sessions where refresh_token_hash = ${hash('sha256', refreshToken)}
    returning user_id as "userId"`);
  bus.publish(ended.map(({ userId }) => ({ kind: 'user', userId, message: { type: 'stale' } })));
}

/** Says how many there were. Their devices are no longer registered for notifications. */
export async function endExpiredSessions(services: Services): Promise<number> {
  const ended = await services.db.rows(
    sql`delete from sessions where not ${isLive(services)} returning id`,
  );
  return ended.length;
}
