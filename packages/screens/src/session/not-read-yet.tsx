import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Button } from '../kit/button';
import { EmptyState, Loading } from '../kit/states';
import type { ServerRead } from './use-server-read';

/** What stands in for a server read that has no data: a spinner, or the reason and a way on. */
export function NotReadYet({ read }: { read: ServerRead<unknown> }): ReactNode {
  if (!read.refusal) return <Loading />;
  return (
    <EmptyState icon={CloudOff} title="Could not load this" text={read.refusal.detail}>
      <Button label="Try again" onPress={read.retry} />
    </EmptyState>
  );
}
