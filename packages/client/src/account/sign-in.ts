import { signInInput, type Grant, type SignInInput } from '@fsc/domain/accounts/credentials';
import { parse } from '@fsc/domain/input/validate';
import { RefusalError } from '@fsc/domain/refusals';
import { noop } from 'es-toolkit';
import { createTransport, Unreachable } from '../http/transport';
import type { Platform } from '../platform';
import { readTokens, writeTokens } from './tokens';

/** Trades a username and password for tokens, and stores them. */
export async function obtainTokens(platform: Platform, credentials: SignInInput): Promise<Grant> {
  const body = parse(signInInput, { ...credentials, useCookie: platform.secrets.useCookie });
  try {
    const transport = createTransport(platform);
    const grant = await transport<Grant>({ method: 'POST', path: '/api/auth/sign-in', body });
    await writeTokens(platform.secrets, grant);
    return grant;
  } catch (error) {
    throw error instanceof Unreachable ? new RefusalError('sign-in-unreachable') : error;
  }
}

/** Forgets the tokens at once. The server is told if it can be reached, without waiting for it. */
export async function giveUpTokens(platform: Platform, userId: string): Promise<void> {
  const body = { refreshToken: (await readTokens(platform.secrets, userId))?.refreshToken };
  await platform.secrets.clear();
  if (!body.refreshToken) return;
  createTransport(platform)({ method: 'POST', path: '/api/auth/sign-out', body }).catch(noop);
}
