import { debounce, isEqual, noop, pickBy } from 'es-toolkit';
import { useNavigation } from 'expo-router';
import { useStore } from 'jotai';
import { useEffect, useMemo, useState } from 'react';
import type { Refusal } from '@fsc/domain/refusals';
import { showToast } from '../kit/show-toast';
import { useSession } from '../session/context';
import { useForm, type Form, type FormOptions, type Values } from './use-form';

const SAVE_AFTER_MS = 200;

interface Options extends Omit<FormOptions, 'send'> {
  /** Names the draft, such as `log/{complaintId}`. */
  draft: string;
  /** `edits` holds only the fields that differ from what the form opened with. */
  send: (values: Values, edits: Values) => Promise<Refusal | undefined>;
}

function editsOf(values: Values, opening: Values): Values {
  return pickBy(values, (value, name) => !isEqual(value, opening[name]));
}

/** A form whose typing is kept on the device until it is saved, through Back or the app being killed. */
export function useDraftedForm({ draft, defaults, send, onSaved, refusal }: Options): Form {
  const { drafts } = useSession();
  const store = useStore();
  const navigation = useNavigation();
  const [opening] = useState(defaults);
  const [restored, setRestored] = useState(() => store.get(drafts.entries).get(draft) ?? {});

  const keep = useMemo(
    () =>
      debounce((values: Values) => {
        const edits = editsOf(values, opening);
        const isUntouched = Object.keys(edits).length === 0;
        // With full storage the draft is not kept, and saving the form says so.
        drafts
          .change(() => (isUntouched ? { remove: [draft] } : { put: [[draft, edits]] }))
          .catch(noop);
      }, SAVE_AFTER_MS),
    [draft, drafts, opening],
  );

  const form = useForm({
    defaults: { ...opening, ...restored },
    refusal,
    async send(values) {
      const sendRefusal = await send(values, editsOf(values, opening));
      if (sendRefusal && !navigation.isFocused()) {
        showToast('error', `Your changes were not saved. ${sendRefusal.detail}`);
      }
      return sendRefusal;
    },
    async onSaved(values) {
      keep.cancel();
      await Promise.all([drafts.change(() => ({ remove: [draft] })), onSaved?.(values)]);
    },
  });

  const { subscribe } = form;
  useEffect(() => {
    const stop = subscribe({ formState: { values: true }, callback: ({ values }) => keep(values) });
    return () => {
      stop();
      keep.flush();
    };
  }, [keep, subscribe]);

  function discardDraft(): void {
    form.reset(opening);
    setRestored({});
    keep(opening);
    keep.flush();
  }

  return Object.keys(restored).length > 0 ? { ...form, discardDraft } : form;
}
