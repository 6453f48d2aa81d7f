import type { Account } from '@fsc/domain/accounts/account';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Button } from '../kit/button';
import { EmptyState, Loading } from '../kit/states';
import { useServerRead, type ServerRead } from '../session/use-server-read';

type AccountsRead = ServerRead<{ items: Account[] }>;

/** Usernames are not cached on any device, so these come from the server. */
export function useAccounts(): AccountsRead {
  return useServerRead('/api/users');
}

export function AccountsNotLoaded({ read }: { read: AccountsRead }): ReactNode {
  if (!read.refusal) return <Loading />;
  return (
    <EmptyState icon={CloudOff} title="Users could not be loaded" text={read.refusal.detail}>
      <Button label="Try again" onPress={read.retry} />
    </EmptyState>
  );
}
