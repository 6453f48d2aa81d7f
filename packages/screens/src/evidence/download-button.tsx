import { mediaTypes, type Evidence } from '@fsc/domain/evidence/evidence';
import { evidencePath } from '@fsc/domain/evidence/transfer';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { Banner } from '../kit/banner';
import { Button } from '../kit/button';
import { useDownload } from '../transfers/use-download';

interface Props {
  item: Evidence;
  ticketNo: string | null;
}

/** A toast would be hidden behind the viewer, so a failure shows in place. */
export function DownloadButton({ item: { id, tag, mediaType }, ticketNo }: Props): ReactNode {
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
