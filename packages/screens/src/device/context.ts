import { createContext, use } from 'react';
import { invariant } from 'es-toolkit';
import type { Device } from './device';

export const DeviceContext = createContext<Device | null>(null);

export function useDevice(): Device {
  const device = use(DeviceContext);
  invariant(device, 'The app was started without a device');
  return device;
}
