import { isAdmin } from '@fsc/domain/access/permissions';
import { refuse } from '@fsc/domain/refusals';
import { Stack } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { EmptyState } from '../kit/states';
import { useColours } from '../kit/theme';
import { useUser } from '../session/state';
import { Screen } from '../shell/screen';

/** Keeps every screen under `/admin` for admins. */
export function AdminLayout(): ReactNode {
  const backgroundColor = useColours().ground;
  if (isAdmin(useUser())) {
    return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }} />;
  }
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
