import { ticketLabel } from '@fsc/domain/complaints/complaint';
import type { MapJob } from '@fsc/domain/places/map-job';
import { positionOf } from '@fsc/domain/places/position';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { PriorityBadge, StatusBadge } from '../complaint/badges';
import { Badge } from '../kit/badge';
import { Cell, Row } from '../kit/group';
import { Inline } from '../kit/layout';
import { Tap } from '../kit/tap';
import { Detail, Text } from '../kit/text';

interface Props {
  jobs: MapJob[];
  onOpen: (job: MapJob) => void;
}

/** Not a FlashList, which throws in a browser when its rows go while they are being measured. */
export function JobList({ jobs, onOpen }: Props): ReactNode {
  return (
    <FlatList
      data={jobs}
      keyExtractor={({ id }) => id}
      ListEmptyComponent={<Row title="No jobs here. Move the map or zoom out." colour="neutral" />}
      renderItem={({ item: job }) => (
        <Tap onPress={() => onOpen(job)}>
          <Cell gap="xs">
            <Text kind="strong" numberOfLines={1}>
              {job.customer.name}
            </Text>
            <Inline wrap>
              <Detail>{ticketLabel(job)}</Detail>
              <PriorityBadge priority={job.priority} />
              <StatusBadge status={job.status} />
              {job.slaBreached && <Badge label="SLA breached" tone="danger" solid />}
              {!positionOf(job.customer) && <Badge label="No pin" icon={MapPinOff} />}
            </Inline>
          </Cell>
        </Tap>
      )}
    />
  );
}
