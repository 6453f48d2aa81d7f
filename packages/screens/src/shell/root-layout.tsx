import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { Toaster } from 'sonner-native';
import { FirstPasswordScreen } from '../account/password-screens';
import { NoRoleScreen } from '../account/no-role-screen';
import { SignInScreen } from '../account/sign-in-screen';
import { type, useColours, useIsDark } from '../kit/theme';
import { useAlerts } from '../notifications/use-alerts';
import { useClient } from '../session/context';
import { SessionProvider } from '../session/provider';
import { useUser } from '../session/state';
import { useSyncToasts } from '../sync/use-sync-toasts';
import { useInterruptedCheckIns } from '../visits/use-check-in';
import { Frame } from './frame';

function App(): ReactNode {
  const backgroundColor = useColours().ground;
  useAlerts();
  useSyncToasts();
  useInterruptedCheckIns();
  return (
    <Frame>
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }} />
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
  const isDark = useIsDark();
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
      <Toaster
        theme={isDark ? 'light' : 'dark'}
        toastOptions={{ titleStyle: type.label }}
        positionerStyle={{ maxWidth: 480, alignSelf: 'center' }}
      />
    </>
  );
}
