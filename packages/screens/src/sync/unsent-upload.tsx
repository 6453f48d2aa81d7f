import type { UploadStatus } from '@fsc/client/media/queue';
import { evidenceTitle } from '@fsc/domain/evidence/evidence';
import type { ReactNode } from 'react';
import { formatBytes } from '../evidence/measures';
import { UploadProgress } from '../evidence/upload-state';
import { Banner } from '../kit/banner';
import { Inline } from '../kit/layout';
import { useSession } from '../session/context';
import { Remedies } from './remedies';
import { UnsentCell } from './unsent-cell';

/** A photo or video whose record has reached the server, and whose bytes have not. */
export function UnsentUpload({ upload }: { upload: UploadStatus }): ReactNode {
  const { retry, discard } = useSession().media;
  const { input, kind, at, refusal } = upload;
  const title = `${evidenceTitle({ tag: input.tag, kind })}, ${formatBytes(input.sizeBytes)}`;

  return (
    <UnsentCell title={title} complaintId={input.complaintId} at={at}>
      <Inline>
        <UploadProgress upload={upload} />
      </Inline>
      {refusal && <Banner tone="danger" text={refusal.detail} />}
      {refusal && <Remedies retry={() => retry(upload)} discard={() => discard(upload)} />}
    </UnsentCell>
  );
}
