import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { size, space, type, useIsDark } from './theme';

/** Toasts rise just above the main button or the tab bar, clear of Back and the header's buttons. */
export function Toasts(): ReactNode {
  return (
    <Toaster
      position="bottom-center"
      offset={useSafeAreaInsets().bottom + size.mainButton + space.xl}
      visibleToasts={2}
      theme={useIsDark() ? 'light' : 'dark'}
      toastOptions={{ titleStyle: type.label }}
      positionerStyle={{ maxWidth: 480, alignSelf: 'center' }}
    />
  );
}
