import { oversees } from '@fsc/domain/access/permissions';
import { refuse } from '@fsc/domain/refusals';
import Lock from 'lucide-react-native/icons/lock';
import type { ComponentType, ReactNode } from 'react';
import { EmptyState } from '../kit/states';
import { useUser } from '../session/state';
import { Screen } from './screen';

/** Makes a route of a screen that is only for supervisors and admins. */
export function forOverseers(title: string, Guarded: ComponentType): ComponentType {
  return function OverseerRoute(): ReactNode {
    if (oversees(useUser())) return <Guarded />;
    return (
      <Screen title={title} back="phone">
        <EmptyState
          icon={Lock}
          title={refuse('not-permitted').detail}
          text="Ask your supervisor for what you need."
        />
      </Screen>
    );
  };
}
