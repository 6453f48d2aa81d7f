import type { ReactNode } from 'react';
import { TextField, type FieldProps } from '../forms/fields';
import { useEnclosingForm } from '../forms/use-field';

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
