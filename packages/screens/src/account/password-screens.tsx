import type { ReactNode } from 'react';
import { FormScreen } from '../forms/form-screen';
import { SaveButton } from '../forms/save-button';
import { FormContext } from '../forms/use-field';
import { useForm, type Form } from '../forms/use-form';
import { showToast } from '../kit/show-toast';
import { useSession } from '../session/context';
import { useGoBack } from '../shell/use-go-back';
import { Door } from './door';
import { CredentialFields, PasswordField } from './password-field';
import { SignOutButton } from './sign-out-button';

function usePasswordForm(onSaved?: () => void): Form {
  const { changePassword } = useSession();
  return useForm({
    defaults: { currentPassword: '', newPassword: '' },
    send: ({ currentPassword, newPassword }) => changePassword({ currentPassword, newPassword }),
    onSaved() {
      showToast('success', 'Password changed');
      onSaved?.();
    },
  });
}

function PasswordFields({ currentLabel }: { currentLabel: string }): ReactNode {
  return (
    <CredentialFields>
      <PasswordField name="currentPassword" label={currentLabel} autoComplete="current-password" />
      <PasswordField
        name="newPassword"
        label="New password"
        hint="At least 10 characters"
        autoComplete="new-password"
      />
    </CredentialFields>
  );
}

export function FirstPasswordScreen(): ReactNode {
  return (
    <FormContext value={usePasswordForm()}>
      <Door title="Choose a password" text="Replace the temporary one that your admin gave you.">
        <PasswordFields currentLabel="Temporary password" />
        <SaveButton label="Change password" />
        <SignOutButton />
      </Door>
    </FormContext>
  );
}

export function ChangePasswordScreen(): ReactNode {
  const form = usePasswordForm(useGoBack());
  return (
    <FormScreen
      form={form}
      title="Change password"
      subtitle="This signs you out on your other devices"
      saveLabel="Change password"
    >
      <PasswordFields currentLabel="Current password" />
    </FormScreen>
  );
}
