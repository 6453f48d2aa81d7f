import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import type { ReactNode } from 'react';
import { Page } from '../kit/page';
import { EmptyState } from '../kit/states';
import { useIsDesk } from '../kit/theme';
import { DeskHome } from '../queues/desk-home';
import { useRunsDesk } from '../queues/use-queues';
import { ComplaintList } from './complaint-list';

/** On a desk the frame already shows the list, so this is the pane beside it. */
export function HomeScreen(): ReactNode {
  const runsDesk = useRunsDesk();
  if (!useIsDesk()) return <ComplaintList />;
  if (runsDesk) return <DeskHome />;
  return (
    <Page>
      <EmptyState
        icon={MousePointerClick}
        title="Choose a complaint"
        text="It opens here, beside the list."
      />
    </Page>
  );
}
