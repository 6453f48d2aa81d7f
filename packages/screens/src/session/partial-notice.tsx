import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Banner } from '../kit/banner';
import { useIsOnline } from './state';

/** For a screen that falls back to the cache when its server read fails. */
export function PartialNotice(): ReactNode {
  const cause = useIsOnline() ? 'The server could not send the rest.' : 'Connect to see the rest.';
  return <Banner icon={CloudOff} text={`Showing what is on this device. ${cause}`} />;
}
