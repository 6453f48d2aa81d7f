import { filterQuery, type ComplaintFilters } from '@fsc/domain/search/filters';
import Download from 'lucide-react-native/icons/download';
import { useState, type ReactNode } from 'react';
import { Button } from '../kit/button';
import { Group } from '../kit/group';
import { Sheet } from '../kit/sheet';
import { Detail } from '../kit/text';
import { ExportRows } from './export-rows';

/** Exports the complaint list as it is filtered. */
export function ExportButton({ filters }: { filters: ComplaintFilters }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const which = filterQuery(filters) ? 'that matches your search and filters' : 'that you can see';

  return (
    <>
      <Button label="Export" icon={Download} iconOnly onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title="Export" onClose={() => setOpen(false)}>
          <Detail>A spreadsheet (CSV) that covers every complaint {which}.</Detail>
          <Group>
            <ExportRows kinds={['complaints', 'replacements']} filters={filters} />
          </Group>
        </Sheet>
      )}
    </>
  );
}
