import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Fields, TextField, type FieldProps } from '../forms/fields';
import { useEnclosingForm } from '../forms/use-field';

/** A browser draws this as a real form, which password managers look for. */
export function CredentialFields({ children }: { children: ReactNode }): ReactNode {
  return (
    <View role="form">
      <Fields>{children}</Fields>
    </View>
  );
}

interface Props extends FieldProps {
  autoComplete: 'current-password' | 'new-password';
}

export function PasswordField(props: Props): ReactNode {
  const { save } = useEnclosingForm();
  return (
    <TextField
      {...props}
      secureTextEntry
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      onSubmitEditing={() => void save()}
    />
  );
}
