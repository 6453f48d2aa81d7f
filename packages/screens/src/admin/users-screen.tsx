import { roleLabels } from '@fsc/domain/accounts/user';
import { compact } from 'es-toolkit';
import Users from 'lucide-react-native/icons/users';
import { useMemo, type ReactNode } from 'react';
import { NotReadYet } from '../session/not-read-yet';
import { useCatalogue } from '../session/state';
import { AdminList } from './admin-list';
import { NO_ROLE } from './role-fields';
import type { Section } from './section';
import { useAccounts } from './use-accounts';

export const usersSection: Section = {
  path: 'users',
  title: 'Users',
  icon: Users,
  purpose: 'Roles, regions and passwords',
  addLabel: 'New user',
};

export function UsersScreen(): ReactNode {
  const read = useAccounts();
  const regions = useCatalogue('regions');
  const rows = useMemo(
    () =>
      (read.data?.items ?? []).map(({ id, name, externalId, role, regionId, active }) => {
        const region = regions.get(regionId ?? '')?.name;
        return {
          value: id,
          label: name,
          detail: compact([externalId, role ? roleLabels[role] : NO_ROLE, region]).join(' · '),
          retired: active ? undefined : 'Deactivated',
        };
      }),
    [read.data, regions],
  );
  return <AdminList section={usersSection} rows={rows} whileEmpty={<NotReadYet read={read} />} />;
}
