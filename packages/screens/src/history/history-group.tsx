import { categoryLabels, ticketLabel } from '@fsc/domain/complaints/complaint';
import type { ServiceRecord } from '@fsc/domain/history/service-history';
import type { ProductUnit } from '@fsc/domain/units/unit';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StatusBadge } from '../complaint/badges';
import { Badge } from '../kit/badge';
import { Cell, Group, Row } from '../kit/group';
import { Icon } from '../kit/icon';
import { Column, Inline } from '../kit/layout';
import { Tap } from '../kit/tap';
import { Detail, Text } from '../kit/text';
import { useCatalogue } from '../session/state';
import { useTimes } from '../time/use-times';
import { ShowMore } from '../kit/show-more';

function Entry({ record, unit }: { record: ServiceRecord; unit?: ProductUnit }): ReactNode {
  const { id, category, status, createdAt, resolvedAt, parts, swaps, mayOpen } = record;
  const catalogue = useCatalogue('parts');
  const { date } = useTimes();
  const lines = [
    compact([ticketLabel(record), unit?.serialNo]).join(' · '),
    `Logged ${date(createdAt)}${resolvedAt ? `, resolved ${date(resolvedAt)}` : ''}`,
    ...parts.map(({ partId, qty }) => `Fitted ${qty} × ${catalogue.get(partId)?.name ?? 'part'}`),
    ...swaps.map(({ oldSerial, newSerial }) => `Swapped ${oldSerial} for ${newSerial}`),
  ];

  const summary = (
    <Cell>
      <Inline>
        <Column grow gap="xs">
          <Inline wrap>
            <Text kind="strong">{categoryLabels[category]}</Text>
            <StatusBadge status={status} />
            {!mayOpen && <Badge label="Summary only" icon={Lock} />}
          </Inline>
          <Detail>{lines.join('\n')}</Detail>
        </Column>
        {mayOpen && <Icon glyph={ChevronRight} colour="outline" size={20} />}
      </Inline>
    </Cell>
  );
  return mayOpen ? <Tap onPress={() => router.push(`/complaints/${id}`)}>{summary}</Tap> : summary;
}

interface Props {
  records: ServiceRecord[];
  /** Where there are several, each record names its own. */
  units?: ProductUnit[];
  whenEmpty: string;
}

export function HistoryGroup({ records, units = [], whenEmpty }: Props): ReactNode {
  const named = units.length > 1 ? units : [];
  return (
    <Group title="Service history">
      {records.length === 0 && <Row title={whenEmpty} colour="neutral" />}
      <ShowMore items={records}>
        {(record) => (
          <Entry
            key={record.id}
            record={record}
            unit={named.find(({ id }) => id === record.unitId)}
          />
        )}
      </ShowMore>
    </Group>
  );
}
