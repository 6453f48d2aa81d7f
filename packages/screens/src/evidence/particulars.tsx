import { isCited, mayDelete } from '@fsc/domain/evidence/deleting';
import { mediaTypes, type Evidence } from '@fsc/domain/evidence/evidence';
import { positionOf } from '@fsc/domain/places/position';
import { refuse } from '@fsc/domain/refusals';
import { NO_GPS } from '@fsc/domain/visits/visit';
import type { ReactNode } from 'react';
import { useComplaint, useMay, useNameOf } from '../complaint/context';
import { Cell, Fact, Group } from '../kit/group';
import { Column } from '../kit/layout';
import { Detail, Text } from '../kit/text';
import { formatPosition } from '../places/format';
import { useTimes } from '../time/use-times';
import { DeleteButton } from './delete-button';
import { DownloadButton } from './download-button';
import { formatBytes } from './measures';
import { UploadState } from './upload-state';

function placeOf(item: Evidence): string {
  if (item.source === 'gallery') return `From gallery, ${NO_GPS}`;
  const position = positionOf(item);
  return position ? formatPosition(position) : NO_GPS;
}

/** Who took an item, when and where, its hash, and what can be done with it. */
export function Particulars({ item }: { item: Evidence }): ReactNode {
  const complaint = useComplaint();
  const nameOf = useNameOf();
  const { moment } = useTimes();
  const isDeletable = useMay((user) => mayDelete(user, complaint, item));
  const isKept = isCited(complaint, item);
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
      {item.uploadState === 'done' && <DownloadButton item={item} ticketNo={complaint.ticketNo} />}
      {isDeletable && !isKept && <DeleteButton item={item} />}
    </Column>
  );
}
