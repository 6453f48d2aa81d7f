import { refusalOf } from '@fsc/client/http/api';
import type { PasswordReset } from '@fsc/domain/accounts/account';
import type { Refusal } from '@fsc/domain/refusals';
import { useState, type ReactNode } from 'react';
import { Button } from '../kit/button';
import { Column } from '../kit/layout';
import { Sheet } from '../kit/sheet';
import { Detail, Text } from '../kit/text';
import { radius, space, useColours } from '../kit/theme';
import { useSession } from '../session/context';

interface TemporaryPassword {
  /** Held only here, so that it is gone once its sheet closes. */
  password: string | undefined;
  issue: () => Promise<Refusal | undefined>;
  forget: () => void;
}

export function useTemporaryPassword(userId: string): TemporaryPassword {
  const { api } = useSession();
  const [password, setPassword] = useState<string>();
  return {
    password,
    issue: () =>
      api
        .post<PasswordReset>('/api/auth/reset-password', { userId })
        .then((reset) => setPassword(reset.temporaryPassword))
        .then(() => undefined, refusalOf),
    forget: () => setPassword(undefined),
  };
}

interface Props {
  username: string;
  password: string;
  onClose: () => void;
}

export function TemporaryPasswordSheet({ username, password, onClose }: Props): ReactNode {
  const backgroundColor = useColours().ground;
  return (
    <Sheet title="Temporary password" onClose={onClose}>
      <Column gap="xs" style={{ backgroundColor, padding: space.l, borderRadius: radius.group }}>
        <Detail centred>Username: {username}</Detail>
        <Text kind="heading" centred selectable>
          {password}
        </Text>
      </Column>
      <Text>Pass it on now: it is shown only once. They choose their own when they sign in.</Text>
      <Button label="Done" look="main" onPress={onClose} />
    </Sheet>
  );
}
