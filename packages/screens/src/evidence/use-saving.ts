import type { NewMedia } from '@fsc/client/media/add';
import { uniq } from 'es-toolkit';
import { useNavigation } from 'expo-router';
import { useState } from 'react';
import { showToast } from '../kit/show-toast';
import { useSession } from '../session/context';
import { useGoBack } from '../shell/use-go-back';

interface Saving {
  /** Goes back once all are saved, and otherwise stays to say why not. */
  save: (items: NewMedia[]) => Promise<void>;
  fail: (problem: string) => void;
  problem: string | undefined;
  /** What met a full disk, kept so that it can be saved once there is room. */
  unsaved: NewMedia[];
}

export function useSaving(): Saving {
  const { media } = useSession();
  const goBack = useGoBack();
  const navigation = useNavigation();
  const [problem, setProblem] = useState<string>();
  const [unsaved, setUnsaved] = useState<NewMedia[]>([]);

  // Leaving the screen ends a recording, which is then saved with nobody looking.
  function fail(text: string): void {
    if (navigation.isFocused()) setProblem(text);
    else showToast('error', text);
  }

  async function save(items: NewMedia[]): Promise<void> {
    const reasons: string[] = [];
    const withoutRoom: NewMedia[] = [];
    for (const item of items) {
      const refusal = await media.add(item);
      if (refusal) reasons.push(refusal.detail);
      if (refusal?.code === 'not-saved') withoutRoom.push(item);
    }

    setUnsaved(withoutRoom);
    const added = items.length - reasons.length;
    const tally = added > 0 ? [`Added ${added} of ${items.length}`] : [];
    if (reasons.length > 0) fail([...tally, ...uniq(reasons)].join('. '));
    else if (added > 0) goBack();
  }

  return { save, fail, problem, unsaved };
}
