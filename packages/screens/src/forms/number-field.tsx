import Diff from 'lucide-react-native/icons/diff';
import type { ReactNode } from 'react';
import { Button } from '../kit/button';
import { TextField, type FieldProps } from './fields';
import { useField } from './use-field';

function negated(typed: string): string {
  return typed.startsWith('-') ? typed.slice(1) : `-${typed}`;
}

/** A signed decimal. The iPhone's number pad has no minus key, so a button gives the sign. */
export function NumberField(props: FieldProps): ReactNode {
  const { value = '', onChange } = useField<string | number>(props.name);
  return (
    <TextField
      {...props}
      inputMode="decimal"
      beside={
        <Button
          label={`Plus or minus: ${props.label}`}
          icon={Diff}
          iconOnly
          onPress={() => onChange(negated(String(value).trim()))}
        />
      }
    />
  );
}
