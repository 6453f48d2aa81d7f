import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { useMaxFooterHeight } from './footer-height';
import { size, space, type, useIsDark } from './theme';

/** Clears the tab bar, or a footer that holds only the main button. */
const MIN_CLEARANCE = size.mainButton + space.l;

/** Toasts show above the tab bar and the page's footer, which grows when it holds a refusal. */
export function Toasts(): ReactNode {
  const clearance = Math.max(MIN_CLEARANCE, useMaxFooterHeight());
  return (
    <Toaster
      position="bottom-center"
      offset={useSafeAreaInsets().bottom + clearance + space.s}
      visibleToasts={2}
      theme={useIsDark() ? 'light' : 'dark'}
      toastOptions={{ titleStyle: type.label }}
      positionerStyle={{ maxWidth: 480, alignSelf: 'center' }}
    />
  );
}
