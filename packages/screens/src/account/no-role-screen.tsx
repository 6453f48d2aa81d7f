import type { ReactNode } from 'react';
import { Button } from '../kit/button';
import { useClearedAlerts } from '../notifications/use-alerts';
import { useSession } from '../session/context';
import { useUser } from '../session/state';
import { Door } from './door';
import { SignOutButton } from './sign-out-button';

export function NoRoleScreen(): ReactNode {
  useClearedAlerts();
  const { sync } = useSession();
  const { name } = useUser();
  return (
    <Door title="Contact your admin" text={`You are signed in as ${name}, but have no role yet.`}>
      <Button label="Check again" look="main" onPress={sync} />
      <SignOutButton />
    </Door>
  );
}
