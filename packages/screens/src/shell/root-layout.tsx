import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { FirstPasswordScreen } from '../account/password-screens';
import { NoRoleScreen } from '../account/no-role-screen';
import { SignInScreen } from '../account/sign-in-screen';
import { DoubleTapGuard } from '../kit/double-tap-guard';
import { useColours } from '../kit/theme';
import { Toasts } from '../kit/toasts';
import { useAlerts } from '../notifications/use-alerts';
import { useClient } from '../session/context';
import { SessionProvider } from '../session/provider';
import { useUser } from '../session/state';
import { useSyncToasts } from '../sync/use-sync-toasts';
import { useInterruptedCheckIns } from '../visits/use-check-in';
import { ScreenCrash } from './crash-screens';
import { Frame } from './frame';

function App(): ReactNode {
  const backgroundColor = useColours().ground;
  useAlerts();
  useSyncToasts();
  useInterruptedCheckIns();
  return (
    <Frame>
      <Stack
        unstable_screenErrorBoundary={ScreenCrash}
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }}
      />
    </Frame>
  );
}

function AppOnceAllowed(): ReactNode {
  const user = useUser();
  if (user.mustChangePassword) return <FirstPasswordScreen />;
  return user.role ? <App /> : <NoRoleScreen />;
}

/** Sign-in stands in front of whatever address was opened, so a link survives it. */
export function RootLayout(): ReactNode {
  const session = useAtomValue(useClient().session);
  const { store } = useClient();
  return (
    <>
      <StatusBar />
      {session ? (
        <SessionProvider key={store.get(session.user).id} session={session}>
          <AppOnceAllowed />
        </SessionProvider>
      ) : (
        <SignInScreen />
      )}
      <Toasts />
      <DoubleTapGuard />
    </>
  );
}
