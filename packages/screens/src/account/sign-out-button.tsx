import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { Button } from '../kit/button';
import { Confirm } from '../kit/sheet';
import { useClient } from '../session/context';
import { useUnsent } from '../sync/use-unsent';

export function SignOutButton({ beforehand }: { beforehand?: () => void }): ReactNode {
  const client = useClient();
  const { pending, stuck } = useUnsent();
  const unsent = pending.count + stuck.count;
  const [isAsking, setAsking] = useState(false);

  function signOut(): Promise<void> {
    beforehand?.();
    return client.signOut();
  }

  return (
    <>
      <Button
        label="Sign out"
        tone="danger"
        icon={LogOut}
        onPress={unsent > 0 ? () => setAsking(true) : signOut}
      />
      {isAsking && (
        <Confirm
          title={unsent === 1 ? '1 item is not sent yet' : `${unsent} items are not sent yet`}
          text="Unsent work stays on this device and is sent when you next sign in here. Nobody else can see or send it."
          action="Sign out anyway"
          onConfirm={signOut}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
