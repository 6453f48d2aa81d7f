import { columnsOf } from '@fsc/domain/transfers/columns';
import type { ImportKind } from '@fsc/domain/transfers/kinds';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { report } from '../forms/report';
import { Group, Row } from '../kit/group';
import { Detail } from '../kit/text';
import { useDownload } from './use-download';

/** What a file needs, shown until one is chosen. */
export function ImportGuide({ kind }: { kind: ImportKind }): ReactNode {
  const download = useDownload();

  function saveTemplate(): void {
    void report(download(`/api/imports/${kind}/template.csv`, `${kind}-template.csv`));
  }

  return (
    <Group
      title="Columns"
      note="Your own headings will do, in any order. You see what would change before anything is saved."
    >
      {columnsOf[kind].map(({ name, label, isOptional }) => (
        <Row key={name} title={label} trailing={isOptional && <Detail>Optional</Detail>} />
      ))}
      <Row title="Download the template" icon={Download} colour="accent" onPress={saveTemplate} />
    </Group>
  );
}
