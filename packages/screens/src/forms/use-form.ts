import type { Refusal } from '@fsc/domain/refusals';
import { useState } from 'react';
import { useForm as useHookForm, type FieldValues, type UseFormReturn } from 'react-hook-form';

/** What a form holds, by the field names of the input that it makes. */
export type Values = FieldValues;

export interface Form extends UseFormReturn {
  save: () => Promise<void>;
  /** The fields on screen now. A refusal that names none of them shows beside the button instead. */
  shown: Set<string>;
  problem: string | undefined;
  /** Set while the form holds typing that was restored from an earlier time. */
  discardDraft?: () => void;
}

export interface FormOptions {
  defaults: Values;
  /** Checks and saves the values. The rules are the domain's, so no form restates them. */
  send: (values: Values) => Promise<Refusal | undefined>;
  onSaved?: (values: Values) => unknown;
  /** Why the server turned these values down, on a form that corrects them. */
  refusal?: Refusal;
}

/** A form that shows a refusal beside its field and keeps what was typed. */
export function useForm({ defaults, send, onSaved, refusal: earlier }: FormOptions): Form {
  const form = useHookForm({ defaultValues: defaults });
  const [shown] = useState(() => new Set<string>());
  const [problem, setProblem] = useState(earlier?.detail);

  function show({ detail, fields = {} }: Refusal): void {
    const wrong = [...shown].filter((name) => name in fields);
    for (const name of wrong) {
      form.setError(name, { message: fields[name] }, { shouldFocus: name === wrong[0] });
    }
    setProblem(wrong.length === 0 ? detail : undefined);
  }

  async function save(): Promise<void> {
    const values = form.getValues();
    const refusal = await send(values);
    form.clearErrors();
    setProblem(undefined);
    if (refusal) show(refusal);
    else await onSaved?.(values);
  }

  return { ...form, save, shown, problem };
}
