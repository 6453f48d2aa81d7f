import type { ReactNode } from 'react';
import { TextField, type FieldProps } from '../forms/fields';

export function SerialField(props: FieldProps): ReactNode {
  return <TextField {...props} autoCapitalize="characters" autoCorrect={false} />;
}
