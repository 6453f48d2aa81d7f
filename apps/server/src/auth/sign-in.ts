import type { SignedInUser } from '@fsc/domain/accounts/user';
import sql from 'sql-template-tag';
import type { Services } from '../services';
import { signedInUserFields } from './accounts';
import { countGuess, forgetGuesses } from './guesses';
import { isRightPassword } from './passwords';

interface Attempt {
  username: string;
  password: string;
  address: string;
}

/** The user that a username and password belong to. Every attempt counts towards the throttle. */
export async function checkCredentials(
  services: Services,
  attempt: Attempt,
): Promise<SignedInUser | undefined> {
  await countGuess(services, attempt);
  const [account] = await services.db.rows<SignedInUser & { passwordHash: string | null }>(sql`
    select ${signedInUserFields}, u.password_hash as "passwordHash"
    from users u where u.external_id = ${attempt.username}`);

  const isRight = await isRightPassword(account?.passwordHash, attempt.password);
  if (!account || !isRight) return undefined;

  await forgetGuesses(services, attempt);
  const { passwordHash: _secret, ...user } = account;
  return user;
}
