import { refusalOf } from '@fsc/client/http/api';
import type { Account } from '@fsc/domain/accounts/account';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';
import { report } from '../forms/report';
import { Fact, Group, Row } from '../kit/group';
import { Confirm } from '../kit/sheet';
import { showToast } from '../kit/show-toast';
import { useSession } from '../session/context';
import { useUser } from '../session/state';
import { useTimes } from '../time/use-times';
import { TemporaryPasswordSheet, useTemporaryPassword } from './temporary-password';

export function AccountActions({ account }: { account: Account }): ReactNode {
  const { id: userId, name, externalId, lastContactAt, mustChangePassword } = account;
  const { api } = useSession();
  const { moment } = useTimes();
  const isOwn = useUser().id === userId;
  const { password, issue, forget } = useTemporaryPassword(userId);
  const [asking, ask] = useState<'reset' | 'sign-out'>();

  async function signOut(): Promise<void> {
    const call = api.post('/api/auth/sign-out-everywhere', { userId });
    if (await report(call.then(() => undefined, refusalOf)))
      showToast('success', `${name} is signed out`);
  }

  return (
    <Group title="Sign-in">
      <Fact label="Username" value={externalId} />
      <Fact label="Password" value={mustChangePassword ? 'Temporary' : 'Their own'} />
      <Fact label="Last contact" value={lastContactAt ? moment(lastContactAt) : 'Never'} />
      {!isOwn && (
        <Row title="Reset password" icon={KeyRound} colour="accent" onPress={() => ask('reset')} />
      )}
      <Row
        title="Sign out everywhere"
        icon={LogOut}
        colour="danger"
        onPress={() => ask('sign-out')}
      />

      {asking === 'reset' && !password && (
        <Confirm
          title="Reset the password?"
          text={`${name} is signed out on every device, and needs the temporary password that you see next.`}
          action="Reset"
          onConfirm={() => report(issue())}
          onClose={() => ask(undefined)}
        />
      )}
      {asking === 'sign-out' && (
        <Confirm
          title="Sign out everywhere?"
          text={`${name} must sign in again on every device. Unsent work stays on each one until then.`}
          action="Sign out"
          onConfirm={signOut}
          onClose={() => ask(undefined)}
        />
      )}
      {password ? (
        <TemporaryPasswordSheet username={externalId} password={password} onClose={forget} />
      ) : null}
    </Group>
  );
}
