import type { ReactNode } from 'react';
import { useIsDesk } from '../kit/theme';
import { NotSyncedYet } from '../session/not-synced-yet';
import { useHasCache, useOrganisation } from '../session/state';
import { Screen } from '../shell/screen';
import { AdminMenu } from './admin-menu';
import { ConnectionNotice } from './connection-notice';
import { SetupSteps, useNeedsSetup } from './setup';

/** On a desk the layout already shows the menu, so this is the pane beside it. */
export function AdminScreen(): ReactNode {
  const { name } = useOrganisation();
  const needsSetup = useNeedsSetup();
  const hasCache = useHasCache();
  if (useIsDesk()) {
    return (
      <Screen title={name} back="never">
        <ConnectionNotice />
        {hasCache ? <SetupSteps /> : <NotSyncedYet />}
      </Screen>
    );
  }
  return (
    <AdminMenu>
      <ConnectionNotice />
      {needsSetup && <SetupSteps />}
    </AdminMenu>
  );
}
