import type { Grant } from '@fsc/domain/accounts/credentials';
import { RefusalError, refuse, type Refusal } from '@fsc/domain/refusals';
import { noop } from 'es-toolkit';
import { readTokens, writeTokens } from '../account/tokens';
import type { Platform } from '../platform';
import { createTransport, Unreachable, type Call } from './transport';

/** The server, as one signed-in user. Calls throw `RefusalError` or `Unreachable`. */
export interface Api {
  get: <Reply>(path: string) => Promise<Reply>;
  post: <Reply>(path: string, body: unknown, headers?: Record<string, string>) => Promise<Reply>;
  /** Runs any call with the access token, and once more with a fresh one after a 401. */
  withToken: <Result>(call: (accessToken: string) => Promise<Result>) => Promise<Result>;
}

interface Account {
  userId: string;
  onGrant: (grant: Grant, sentAtMs: number) => Promise<void>;
  /** The server refused the refresh. Nothing else signs a user out. */
  onRefused: (refusal: Refusal) => void;
}

function isUnauthorised(error: unknown): error is RefusalError {
  return error instanceof RefusalError && error.refusal.status === 401;
}

/** What to tell a person about a failed call. A fault of any other kind is thrown on. */
export function refusalOf(error: unknown): Refusal {
  if (error instanceof RefusalError) return error.refusal;
  if (error instanceof Unreachable) return refuse('needs-connection');
  throw error;
}

export async function openApi(platform: Platform, account: Account): Promise<Api> {
  const transport = createTransport(platform);
  // A keychain that is locked now is read again by the first refresh.
  const atLaunch = await readTokens(platform.secrets, account.userId).catch(() => undefined);
  let accessToken = atLaunch?.accessToken;
  let refreshing: Promise<string> | undefined;

  async function refresh(): Promise<string> {
    try {
      const refreshToken = (await readTokens(platform.secrets, account.userId))?.refreshToken;
      const body = { refreshToken };
      const sentAtMs = platform.now();
      const grant = await transport<Grant>({ method: 'POST', path: '/api/auth/refresh', body });
      // In a browser, another tab may have put someone else's cookie in place.
      if (grant.user.id !== account.userId) throw new RefusalError('sign-in-required');

      await account.onGrant(grant, sentAtMs);
      const stored = await readTokens(platform.secrets, account.userId);
      if (stored) await writeTokens(platform.secrets, { ...stored, ...grant }).catch(noop);
      accessToken = grant.accessToken;
      return accessToken;
    } catch (error) {
      if (isUnauthorised(error)) account.onRefused(error.refusal);
      throw error;
    } finally {
      refreshing = undefined;
    }
  }

  /** Calls that get 401 together share one refresh. */
  async function tokenOtherThan(refused?: string): Promise<string> {
    if (accessToken && accessToken !== refused) return accessToken;
    refreshing ??= refresh();
    return refreshing;
  }

  async function withToken<Result>(call: (token: string) => Promise<Result>): Promise<Result> {
    const token = await tokenOtherThan();
    try {
      return await call(token);
    } catch (error) {
      if (!isUnauthorised(error)) throw error;
      return call(await tokenOtherThan(token));
    }
  }

  function send<Reply>(call: Call): Promise<Reply> {
    return withToken((token) =>
      transport<Reply>({ ...call, headers: { ...call.headers, authorization: `Bearer ${token}` } }),
    );
  }

  return {
    get: (path) => send({ method: 'GET', path }),
    post: (path, body, headers) => send({ method: 'POST', path, body, headers }),
    withToken,
  };
}
