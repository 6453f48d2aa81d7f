import type { InputOf } from '@fsc/domain/commands/registry';
import { mediaTypes, type Evidence } from '@fsc/domain/evidence/evidence';
import { addsEvidence } from '@fsc/domain/evidence/new-evidence';
import type { Refusal } from '@fsc/domain/refusals';
import type { Instant } from '@fsc/domain/time/calendar';
import { sortBy } from 'es-toolkit';
import { atom, type Atom, type PrimitiveAtom } from 'jotai/vanilla';
import { recordIdOf, type OutboxEntry } from '../outbox/entry';
import { openShelf, type Shelf } from '../storage/shelf';
import type { Workspace } from '../workspace';

/** A photo or video whose original is on this device until the server has verified it. */
export interface Upload {
  input: InputOf<'addEvidence'>;
  kind: Evidence['kind'];
  at: Instant;
  position: number;
  /** Tries in a row that got no further than `stalledAt` although the server was answering. */
  failures: number;
  stalledAt: number;
  /** Why it has stopped, until its author taps Retry. */
  refusal?: Refusal;
}

export interface UploadStatus extends Upload {
  /** `in-outbox` waits for a command about it: the one that adds it, or one that deletes it. */
  state: 'in-outbox' | 'queued' | 'waiting-for-wifi' | 'failed';
}

/** One user's uploads. Media bytes queue apart from commands, so a video never holds up a log. */
export interface Queue {
  shelf: Shelf<Upload>;
  preferences: Shelf<boolean>;
  videosWaitForWifi: Atom<boolean>;
  isMetered: PrimitiveAtom<boolean>;
  /** In the order of sending: photos before videos, and then oldest first. */
  uploads: Atom<UploadStatus[]>;
  /** The upload that this tab is sending. */
  progress: PrimitiveAtom<{ id: string; fraction: number } | undefined>;
  originalsFolder: string;
  originalPath: (item: Pick<Evidence, 'id' | 'mediaType'>) => string;
  /** Runs `work` on current entries, while no tab is halfway through adding an item. */
  whileSettled: <Result>(work: () => Promise<Result>) => Promise<Result>;
  /** Forgets an upload and removes its original. */
  end: (id: string) => Promise<void>;
}

export const WAIT_FOR_WIFI = 'videosWaitForWifi';

/** After a refused delete the item stays, so the server still needs its bytes. */
function blocksUpload(entry: OutboxEntry): boolean {
  return entry.state !== 'refused' || addsEvidence(entry);
}

export async function openQueue(workspace: Workspace): Promise<Queue> {
  const { platform, state, outbox, userId } = workspace;
  const [shelf, preferences] = await Promise.all([
    openShelf<Upload>(workspace, `${userId}/uploads`),
    openShelf<boolean>(workspace, `${userId}/upload-preferences`),
  ]);
  const videosWaitForWifi = atom((get) => get(preferences.entries).get(WAIT_FOR_WIFI) ?? false);
  // Until the device says otherwise, so that no video slips out on mobile data at launch.
  const isMetered = atom(true);

  const uploads = atom((get) => {
    const inOutbox = new Set(get(state.unsent).filter(blocksUpload).map(recordIdOf));
    const mustWait = get(videosWaitForWifi) && get(isMetered);

    function stateOf({ input, kind, refusal }: Upload): UploadStatus['state'] {
      if (inOutbox.has(input.id)) return 'in-outbox';
      if (refusal) return 'failed';
      return kind === 'video' && mustWait ? 'waiting-for-wifi' : 'queued';
    }
    const inOrder = sortBy([...get(shelf.entries).values()], ['kind', 'position']);
    return inOrder.map((upload) => ({ ...upload, state: stateOf(upload) }));
  });

  const originalsFolder = `${userId}/originals`;
  const originalPath: Queue['originalPath'] = ({ id, mediaType }) =>
    `${originalsFolder}/${id}.${mediaTypes[mediaType].extension}`;

  return {
    shelf,
    preferences,
    videosWaitForWifi,
    isMetered,
    uploads,
    progress: atom(),
    originalsFolder,
    originalPath,
    whileSettled: (work) =>
      platform.tabs.exclusive(originalsFolder, async () => {
        await Promise.all([shelf.read(), outbox.read()]);
        return work();
      }),
    async end(id) {
      const upload = (await shelf.read()).get(id);
      if (!upload) return;
      await shelf.change(() => ({ remove: [id] }));
      await platform.files.remove(originalPath(upload.input));
    },
  };
}
