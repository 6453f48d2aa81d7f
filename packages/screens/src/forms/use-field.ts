import { invariant } from 'es-toolkit';
import { createContext, use, useEffect } from 'react';
import { useController, type RefCallBack } from 'react-hook-form';
import type { Form } from './use-form';

export const FormContext = createContext<Form | null>(null);

export function useEnclosingForm(): Form {
  const form = use(FormContext);
  invariant(form, 'A field needs a form around it');
  return form;
}

interface Field<Value> {
  value: Value | undefined;
  error: string | undefined;
  onChange: (value: Value) => void;
  ref: RefCallBack;
}

/** Binds a control to the enclosing form's field of this name, which may be a dotted path. */
export function useField<Value>(name: string): Field<Value> {
  const { control, shown, clearErrors } = useEnclosingForm();
  const { field, fieldState } = useController({ name, control });

  useEffect(() => {
    shown.add(name);
    return () => void shown.delete(name);
  }, [name, shown]);

  return {
    value: field.value ?? undefined,
    error: fieldState.error?.message,
    onChange(value) {
      field.onChange(value);
      if (fieldState.error) clearErrors(name);
    },
    ref: field.ref,
  };
}
