import { isCited, mayDelete } from '@fsc/domain/evidence/deleting';
import { mediaTypes, type Evidence } from '@fsc/domain/evidence/evidence';
import { evidencePath } from '@fsc/domain/evidence/transfer';
import { refuse } from '@fsc/domain/refusals';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { useComplaint, useMay, useNameOf } from '../complaint/context';
import { Banner } from '../kit/banner';
import { Button } from '../kit/button';
import { Cell, Fact, Group } from '../kit/group';
import { Column } from '../kit/layout';
import { Detail, Text } from '../kit/text';
import { useDownload } from '../transfers/use-download';
import { useTimes } from '../time/use-times';
import { DeleteButton } from './delete-button';
import { formatBytes } from './measures';
import { UploadState } from './upload-state';

function placeOf({ source, lat, lng }: Evidence): string {
  if (source === 'gallery') return 'From gallery, no GPS';
  return lat === null || lng === null ? 'no GPS' : `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** A toast would be hidden behind the viewer, so a failure shows in place. */
function DownloadButton({ item: { id, tag, mediaType } }: { item: Evidence }): ReactNode {
  const { ticketNo } = useComplaint();
  const download = useDownload();
  const [problem, setProblem] = useState<string>();
  const name = `${ticketNo}-${tag}-${id.slice(0, 8)}.${mediaTypes[mediaType].extension}`;

  async function save(): Promise<void> {
    setProblem((await download(evidencePath(id, 'original'), name))?.detail);
  }

  return (
    <>
      <Button label="Download original" icon={Download} onPress={save} />
      {problem ? <Banner tone="danger" text={problem} /> : null}
    </>
  );
}

/** Who took an item, when and where, its hash, and what can be done with it. */
export function Particulars({ item }: { item: Evidence }): ReactNode {
  const nameOf = useNameOf();
  const { moment } = useTimes();
  const isDeletable = useMay((user, complaint) => mayDelete(user, complaint, item));
  const isKept = isCited(useComplaint(), item);
  const format = mediaTypes[item.mediaType].extension.toUpperCase();
  const verb = item.source === 'gallery' ? 'Added' : 'Taken';

  return (
    <Column>
      <Group note={isDeletable && isKept ? refuse('evidence-cited').detail : undefined}>
        <Fact label={`${verb} by`} value={nameOf(item.uploaderId)} />
        <Fact label={verb} value={moment(item.capturedAt)} />
        <Fact label="Where" value={placeOf(item)} />
        <Fact label="File" value={`${format}, ${formatBytes(item.sizeBytes)}`} />
        <Cell gap="xs">
          <Text colour="neutral">SHA-256</Text>
          <Detail colour="text" selectable>
            {item.sha256}
          </Detail>
          <UploadState item={item} />
        </Cell>
      </Group>
      {item.uploadState === 'done' && <DownloadButton item={item} />}
      {isDeletable && !isKept && <DeleteButton item={item} />}
    </Column>
  );
}
