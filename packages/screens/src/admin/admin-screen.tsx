import type { ReactNode } from 'react';
import { Screen } from '../shell/screen';
import { AdminMenu } from './admin-menu';
import { ConnectionNotice } from './connection-notice';

export function AdminScreen(): ReactNode {
  return (
    <Screen title="Admin" back="phone">
      <ConnectionNotice />
      <AdminMenu />
    </Screen>
  );
}
