import { createSigner, createVerifier } from 'fast-jwt';
import type { Role } from '@fsc/domain/accounts/user';
import type { Clock } from '../services';

export interface Claims {
  sub: string;
  role: Role | null;
  /** The session, so that revoking it ends the token at once. */
  sid: string;
}

export interface Tokens {
  /** `audience` names the one thing that the token is good for. */
  sign: (claims: Claims, audience: string, lifetimeMs: number) => string;
  /** The claims of a genuine, unexpired token for this audience. */
  verify: (token: string, audience: string) => Claims | undefined;
}

export function createTokens(key: string, clock: Clock): Tokens {
  const sign = createSigner({ key, algorithm: 'HS256', noTimestamp: true });
  // Expiry is checked below, against the clock that was handed in.
  const verify = createVerifier({
    key,
    algorithms: ['HS256'],
    ignoreExpiration: true,
    cache: 10_000,
  });

  return {
    sign({ sub, role, sid }, aud, lifetimeMs) {
      const exp = Math.floor((Date.parse(clock.now()) + lifetimeMs) / 1000);
      return sign({ sub, role, sid, aud, exp });
    },
    verify(token, audience) {
      try {
        const claims: Claims & { aud: string; exp: number } = verify(token);
        const isLive = claims.exp * 1000 > Date.parse(clock.now());
        return isLive && claims.aud === audience ? claims : undefined;
      } catch {
        return undefined;
      }
    },
  };
}
