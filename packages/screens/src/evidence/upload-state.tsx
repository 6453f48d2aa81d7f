import type { UploadStatus } from '@fsc/client/media/queue';
import type { Evidence } from '@fsc/domain/evidence/evidence';
import { refuse } from '@fsc/domain/refusals';
import { useAtomValue } from 'jotai';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { report } from '../forms/report';
import { Badge } from '../kit/badge';
import { Button } from '../kit/button';
import { Inline } from '../kit/layout';
import { ProgressBar } from '../kit/progress-bar';
import { useSession } from '../session/context';
import { useSyncMark } from '../session/state';
import { SyncBadge } from '../sync/sync-mark';

/** How an upload from this device is going. It belongs in an `Inline`. */
export function UploadProgress({ upload: { input, state } }: { upload: UploadStatus }): ReactNode {
  const progress = useAtomValue(useSession().media.progress);
  const mark = useSyncMark(input.id);

  if (mark === 'attention') return <SyncBadge id={input.id} />;
  if (state === 'failed') return <Badge label="Failed" tone="danger" icon={TriangleAlert} />;
  if (state === 'waiting-for-wifi') return <Badge label="Waiting for Wi-Fi" tone="warning" />;
  if (progress?.id === input.id) {
    return <ProgressBar label="Uploading" fraction={progress.fraction} />;
  }
  return <Badge label="Queued" tone="warning" icon={CloudUpload} />;
}

/** Where an item's bytes are: verified on the server, on this device, or on someone else's. */
export function UploadState({ item }: { item: Evidence }): ReactNode {
  const { media } = useSession();
  const upload = useAtomValue(media.uploads).find(({ input }) => input.id === item.id);
  const isDone = item.uploadState === 'done';

  return (
    <Inline wrap>
      {isDone && <Badge label="Done" tone="success" icon={CircleCheck} />}
      {!isDone && upload && <UploadProgress upload={upload} />}
      {!isDone && !upload && (
        <Badge label={refuse(`${item.kind}-not-received`).detail} tone="warning" />
      )}
      {upload?.state === 'failed' && (
        <Button label="Retry" onPress={() => report(media.retry(upload))} />
      )}
    </Inline>
  );
}
