import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { TextField } from '../forms/fields';
import { SaveButton } from '../forms/save-button';
import { FormContext } from '../forms/use-field';
import { useForm } from '../forms/use-form';
import { Banner } from '../kit/banner';
import { Detail } from '../kit/text';
import { useClearedAlerts } from '../notifications/use-alerts';
import { useClient } from '../session/context';
import { Door } from './door';
import { CredentialFields, PasswordField } from './password-field';

export function SignInScreen(): ReactNode {
  useClearedAlerts();
  const client = useClient();
  const signOutReason = useAtomValue(client.signOutReason);
  const form = useForm({
    defaults: { username: '', password: '' },
    send: ({ username, password }) => client.signIn({ username, password }),
  });

  return (
    <FormContext value={form}>
      <Door title="Field Service Complaint" text="Sign in with your organisation account.">
        {signOutReason ? <Banner text={signOutReason} /> : null}
        <CredentialFields>
          <TextField
            name="username"
            label="Username"
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="username"
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <PasswordField name="password" label="Password" autoComplete="current-password" />
        </CredentialFields>
        <SaveButton label="Sign in" />
        <Detail centred>Forgot your password? An admin can reset it.</Detail>
      </Door>
    </FormContext>
  );
}
