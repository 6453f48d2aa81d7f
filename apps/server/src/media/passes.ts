import type { SignedInUser } from '@fsc/domain/accounts/user';
import { RefusalError } from '@fsc/domain/refusals';
import { MINUTE_MS } from '@fsc/domain/time/calendar';
import { authenticate, obstacleOf } from '../auth/accounts';
import type { Claims } from '../auth/tokens';
import type { Services } from '../services';

const LIFETIME_MS = 10 * MINUTE_MS;

/** A token that is good for one file only: an upload ticket, or the token in a media link. */
interface Pass {
  kind: 'ticket' | 'link';
  evidenceId: string;
}

function audienceOf({ kind, evidenceId }: Pass): string {
  return `${kind}:${evidenceId}`;
}

export function issuePass({ tokens }: Services, claims: Claims, pass: Pass): string {
  return tokens.sign(claims, audienceOf(pass), LIFETIME_MS);
}

/** The account behind a pass as it is now, so that a change to it applies at once. */
export async function holderOf(
  services: Services,
  token: string,
  pass: Pass,
): Promise<SignedInUser> {
  const audience = audienceOf(pass);
  if (!services.tokens.verify(token, audience)) throw new RefusalError(`${pass.kind}-expired`);

  const { user } = await authenticate(services, token, audience);
  const obstacle = obstacleOf(user);
  if (obstacle) throw new RefusalError(obstacle);
  return user;
}
