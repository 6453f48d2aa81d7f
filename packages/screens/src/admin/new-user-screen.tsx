import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Fields, TextField } from '../forms/fields';
import { FormScreen } from '../forms/form-screen';
import { useDraftedForm } from '../forms/use-drafted-form';
import { useNewId } from '../forms/use-new-id';
import { useSession } from '../session/context';
import { ConnectionNotice } from './connection-notice';
import { RoleFields } from './role-fields';
import { TemporaryPasswordSheet, useTemporaryPassword } from './temporary-password';
import { useAccounts } from './use-accounts';

export function NewUserScreen(): ReactNode {
  const { send } = useSession();
  const { retry: reread } = useAccounts();
  const id = useNewId();
  const { password, issue, forget } = useTemporaryPassword(id);
  const form = useDraftedForm({
    draft: 'createUser',
    defaults: { name: '', externalId: '', role: 'technician' },
    // If the signal drops between the two, saving again finds the user and issues the password.
    send: async (values) => (await send('createUser', { ...values, id })) ?? issue(),
    onSaved: reread,
  });

  function finish(): void {
    forget();
    router.dismissTo('/admin/users');
  }

  return (
    <FormScreen form={form} title="New user" saveLabel="Create user" header={<ConnectionNotice />}>
      <Fields>
        <TextField name="name" label="Name" autoCapitalize="words" autoComplete="off" />
        <TextField
          name="externalId"
          label="Username"
          hint="They sign in with it. It cannot be changed later."
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
        <RoleFields />
      </Fields>
      {password ? (
        <TemporaryPasswordSheet
          username={form.getValues('externalId')}
          password={password}
          onClose={finish}
        />
      ) : null}
    </FormScreen>
  );
}
