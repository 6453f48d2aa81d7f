import type { Typed } from '@fsc/client/outbox/outbox';
import type { CommandName } from '@fsc/domain/commands/registry';
import { usePathname } from 'expo-router';
import { useState } from 'react';
import { useSession } from '../session/context';
import { useGoBack } from '../shell/use-go-back';
import { useDraftedForm } from './use-drafted-form';
import type { Form, Values } from './use-form';
import { useRefusedEntry } from './use-refused-entry';

interface Options<Name extends CommandName> {
  defaults: Values;
  /** Adds ids and the like to the values. An edit sends `edits`, the fields that were changed. */
  toInput: (values: Values, edits: Values) => Typed<Name>;
  /** Turns a refused input back into values, where the two differ in shape. */
  toValues?: (input: Values) => Values;
  /** True when the input is about a record that is not cached, so that it cannot be queued. */
  needsServer?: (input: Typed<Name>) => boolean;
  /** By default the form goes back to where it was opened. */
  onSaved?: (values: Values) => unknown;
}

/** What a correction never changes: its record, and the round of work that its author saw. */
const KEPT_BY_CORRECTION = new Set(['id', 'reopenCount']);

/**
 * A form for one command, saved through the outbox. Opened with `?correct={entry id}`, it starts
 * from a refused entry's input and replaces that entry instead.
 */
export function useCommandForm<Name extends CommandName>(name: Name, options: Options<Name>): Form {
  const session = useSession();
  const goBack = useGoBack();
  const pathname = usePathname();
  const refused = useRefusedEntry();
  const [draft] = useState(refused?.id ?? `${name}${pathname}`);

  return useDraftedForm({
    draft,
    refusal: refused?.refusal,
    defaults: {
      ...options.defaults,
      ...(refused && (options.toValues?.(refused.input) ?? refused.input)),
    },
    send(values, edits) {
      const input = options.toInput(values, { ...refused?.input, ...edits });
      const save = options.needsServer?.(input) ? session.send : session.submit;
      if (!refused) return save(name, input);
      const kept = Object.entries(refused.input).filter(([field]) => KEPT_BY_CORRECTION.has(field));
      return session.correct(refused, { ...input, ...Object.fromEntries(kept) });
    },
    onSaved: refused ? goBack : (options.onSaved ?? goBack),
  });
}
