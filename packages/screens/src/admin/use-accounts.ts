import type { Account } from '@fsc/domain/accounts/account';
import { useServerRead, type ServerRead } from '../session/use-server-read';

/** Usernames are not cached on any device, so these come from the server. */
export function useAccounts(): ServerRead<{ items: Account[] }> {
  return useServerRead('/api/users');
}
