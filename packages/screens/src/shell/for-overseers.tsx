import { oversees } from '@fsc/domain/access/permissions';
import type { ComponentType, ReactNode } from 'react';
import { useUser } from '../session/state';
import { RefusedScreen } from './refused-screen';

/** Makes a route of a screen that is only for supervisors and admins. */
export function forOverseers(title: string, Guarded: ComponentType): ComponentType {
  return function OverseerRoute(): ReactNode {
    return oversees(useUser()) ? <Guarded /> : <RefusedScreen title={title} back="phone" />;
  };
}
