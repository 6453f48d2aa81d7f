import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import type { ReactNode } from 'react';
import { Page } from '../kit/page';
import { EmptyState } from '../kit/states';
import { useIsDesk } from '../kit/theme';
import { SplitLayout } from '../shell/split-layout';
import { ClaimsScreen } from './claims-screen';

export function ClaimsLayout(): ReactNode {
  return <SplitLayout list={<ClaimsScreen />} />;
}

/** On a desk the layout already shows the queue, so this is the pane beside it. */
export function ClaimsHome(): ReactNode {
  if (!useIsDesk()) return <ClaimsScreen />;
  return (
    <Page>
      <EmptyState
        icon={MousePointerClick}
        title="Choose a claim"
        text="Download its pack, send that to the manufacturer, and record their answer here."
      />
    </Page>
  );
}
