import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { EmptyState } from '../kit/states';
import { Screen } from './screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Not found">
      <EmptyState
        icon={Compass}
        title="There is nothing at this address"
        text="Go back to your complaints."
      />
    </Screen>
  );
}
