import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Banner } from '../kit/banner';
import { useIsOnline } from '../session/state';

/** Admin work is never queued. This says so while offline, and leaves what was typed in place. */
export function ConnectionNotice(): ReactNode {
  if (useIsOnline()) return null;
  return <Banner icon={WifiOff} text="You are offline. Admin changes need a connection." />;
}
