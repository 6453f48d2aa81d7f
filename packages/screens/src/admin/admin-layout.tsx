import { isAdmin } from '@fsc/domain/access/permissions';
import { refuse } from '@fsc/domain/refusals';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { EmptyState } from '../kit/states';
import { useUser } from '../session/state';
import { Screen } from '../shell/screen';
import { SplitLayout } from '../shell/split-layout';
import { AdminMenu } from './admin-menu';

/** Keeps every screen under `/admin` for admins. */
export function AdminLayout(): ReactNode {
  if (isAdmin(useUser())) return <SplitLayout list={<AdminMenu />} />;
  return (
    <Screen title="Admin" back="phone">
      <EmptyState
        icon={Lock}
        title={refuse('not-permitted').detail}
        text="Ask an admin to make the change for you."
      />
    </Screen>
  );
}
