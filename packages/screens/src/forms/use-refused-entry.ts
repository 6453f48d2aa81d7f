import type { OutboxEntry } from '@fsc/client/outbox/entry';
import { useLocalSearchParams } from 'expo-router';
import { useStore } from 'jotai';
import { useState } from 'react';
import { useSession } from '../session/context';

/** The refused work that a form was opened to correct, with `?correct={entry id}`. */
export function useRefusedEntry(): OutboxEntry | undefined {
  const { unsent } = useSession();
  const store = useStore();
  const { correct } = useLocalSearchParams<{ correct?: string }>();
  const [refused] = useState(() => store.get(unsent).find(({ id }) => id === correct));
  return refused;
}
