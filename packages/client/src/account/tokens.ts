import type { Grant } from '@fsc/domain/accounts/credentials';
import { attempt } from 'es-toolkit';
import type { Secrets } from '../platform';

interface Tokens {
  userId: string;
  accessToken: string;
  refreshToken?: string;
}

/** The stored tokens, unless they are damaged or another user's. */
export async function readTokens(secrets: Secrets, userId: string): Promise<Tokens | undefined> {
  const text = await secrets.read();
  const [, tokens] = attempt((): Tokens | null => JSON.parse(text ?? 'null'));
  return tokens?.userId === userId ? tokens : undefined;
}

export function writeTokens(secrets: Secrets, grant: Grant): Promise<void> {
  const { user, accessToken, refreshToken } = grant;
  const tokens: Tokens = { userId: user.id, accessToken, refreshToken };
  return secrets.write(JSON.stringify(tokens));
}
