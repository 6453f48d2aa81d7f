import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Banner } from '../kit/banner';

export function PartialNotice(): ReactNode {
  return (
    <Banner icon={WifiOff} text="Showing what is on this device. Connect for the full history." />
  );
}
