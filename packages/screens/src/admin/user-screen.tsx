import type { Account } from '@fsc/domain/accounts/account';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ChoiceField, Fields, TextField } from '../forms/fields';
import { FormScreen } from '../forms/form-screen';
import { useDraftedForm } from '../forms/use-drafted-form';
import { showToast } from '../kit/show-toast';
import { useSession } from '../session/context';
import { NotReadYet } from '../session/not-read-yet';
import { NotFoundScreen } from '../shell/not-found-screen';
import { Screen } from '../shell/screen';
import { useNavigateIfFocused } from '../shell/use-navigate-if-focused';
import { AccountActions } from './account-actions';
import { ConnectionNotice } from './connection-notice';
import { RoleFields } from './role-fields';
import { useAccounts } from './use-accounts';

const states = [
  { value: true, label: 'Active' },
  { value: false, label: 'Deactivated' },
];

function Editor({ account, reread }: { account: Account; reread: () => void }): ReactNode {
  const { id, name, role, regionId, active } = account;
  const { send } = useSession();
  const navigateIfFocused = useNavigateIfFocused();
  const form = useDraftedForm({
    draft: `editUser/${id}`,
    defaults: { name, role: role ?? '', regionId, active },
    // Only what changed is sent, so a rename does not undo another admin's deactivation.
    send: (_values, edits) => send('editUser', { ...edits, id }),
    onSaved() {
      reread();
      showToast('success', 'Saved');
      navigateIfFocused(() => router.dismissTo('/admin/users'));
    },
  });

  return (
    <FormScreen form={form} title={name} subtitle="Users" header={<ConnectionNotice />}>
      <Fields>
        <TextField name="name" label="Name" autoCapitalize="words" autoComplete="off" />
        <RoleFields />
        <ChoiceField
          name="active"
          label="Status"
          hint="A deactivated user is signed out at once. Their records stay."
          options={states}
        />
      </Fields>
      <AccountActions account={account} />
    </FormScreen>
  );
}

export function UserScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useAccounts();
  const account = read.data?.items.find((each) => each.id === id);

  if (account) return <Editor key={id} account={account} reread={read.retry} />;
  if (read.data) return <NotFoundScreen />;
  return (
    <Screen title="User">
      <NotReadYet read={read} />
    </Screen>
  );
}
