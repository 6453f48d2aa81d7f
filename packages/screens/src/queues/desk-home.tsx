import { filterQuery, type ComplaintFilters } from '@fsc/domain/search/filters';
import { queues, type Queue } from '@fsc/domain/search/queues';
import { sortBy } from 'es-toolkit';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { SetupSteps, useNeedsSetup } from '../admin/setup';
import { useAssignees } from '../assign/use-assignees';
import { Badge } from '../kit/badge';
import { Group, Row } from '../kit/group';
import { pushComplaint } from '../list/address';
import { useCatalogue, useHasCache, useUser } from '../session/state';
import { Screen } from '../shell/screen';
import { formatDay } from '../time/format';
import { useTimes } from '../time/use-times';
import { queueLooks } from './looks';
import { useQueues } from './use-queues';

function showList(filters: ComplaintFilters): void {
  router.replace(`/?${filterQuery(filters)}`);
}

/** Each row shows its queue in the list and opens the most urgent complaint in it. */
function Waiting(): ReactNode {
  const { counts, firstIn } = useQueues();
  const waiting = queues.filter((queue) => counts[queue] > 0);

  function start(queue: Queue): void {
    const id = firstIn(queue);
    if (id) pushComplaint(id, { queue });
    else showList({ queue });
  }

  return (
    <Group title="Waiting for you">
      {waiting.length === 0 && (
        <Row icon={CircleCheck} colour="success" title="Every queue is clear" />
      )}
      {waiting.map((queue) => (
        <Row
          key={queue}
          icon={queueLooks[queue].icon}
          title={queueLooks[queue].task}
          trailing={<Badge label={String(counts[queue])} tone={queueLooks[queue].tone} />}
          onPress={() => start(queue)}
        />
      ))}
    </Group>
  );
}

function Team({ regionId }: { regionId: string }): ReactNode {
  return useAssignees(regionId).map(({ value, label, detail }) => (
    <Row
      key={value}
      title={label}
      detail={detail}
      onPress={() => showList({ assigneeId: value, status: ['Open', 'InProgress'] })}
    />
  ));
}

function Regions(): ReactNode {
  return sortBy([...useCatalogue('regions').values()], ['name']).map(({ id, name }) => (
    <Row key={id} title={name} onPress={() => showList({ regionId: id })} />
  ));
}

/** What a supervisor or admin sees beside the list while no complaint is open. */
export function DeskHome(): ReactNode {
  const { role, regionId } = useUser();
  const region = useCatalogue('regions').get(role === 'supervisor' ? (regionId ?? '') : '');
  const title = role === 'admin' ? 'All regions' : (region?.name ?? 'Your region');
  const { today } = useTimes();
  const hasCache = useHasCache();
  return (
    <Screen title={title} subtitle={formatDay(today)} back="never">
      {useNeedsSetup() && <SetupSteps />}
      {hasCache && <Waiting />}
      <Group title="In the field">
        <Row
          icon={CalendarDays}
          title="Jobs with a visit today"
          onPress={() => showList({ visitFrom: today, visitTo: today })}
        />
        {region ? <Team regionId={region.id} /> : <Regions />}
      </Group>
    </Screen>
  );
}
