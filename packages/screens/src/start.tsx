import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import type { Device } from './device/device';
import { providersFor } from './shell/providers';

/** Runs the app on the given device. Each entry point calls this once. */
export function start(device: Device): void {
  const routes = require.context('./routes');
  const Providers = providersFor(device);
  registerRootComponent((): ReactNode => <ExpoRoot context={routes} wrapper={Providers} />);
}
