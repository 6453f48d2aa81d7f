import { mayManage, worksIn } from '@fsc/domain/access/permissions';
import { roleLabels } from '@fsc/domain/accounts/user';
import type { Workload } from '@fsc/domain/complaints/workload';
import { isUnresolved } from '@fsc/domain/search/queues';
import type { Instant } from '@fsc/domain/time/calendar';
import { counted } from '@fsc/domain/words';
import { compact, countBy, orderBy } from 'es-toolkit';
import { useAtomValue } from 'jotai';
import type { Option } from '../kit/choice';
import { useSession } from '../session/context';
import { useCatalogue, useIsOnline, useUser } from '../session/state';
import { useServerRead } from '../session/use-server-read';
import { formatDuration } from '../time/format';
import { useTimes } from '../time/use-times';

function contactInWords({ lastContactAt }: Workload, now: Instant): string {
  if (!lastContactAt) return 'no contact yet';
  return `last contact ${formatDuration(Date.parse(now) - Date.parse(lastContactAt))} ago`;
}

/**
 * Those who can be given a complaint in the region, technicians first, with their open jobs and
 * last contact. Offline, the jobs are counted on the device.
 */
export function useAssignees(regionId: string): Option<string>[] {
  const { now } = useTimes();
  const user = useUser();
  const mayAsk = useIsOnline() && Boolean(regionId) && mayManage(user, { regionId });
  const { data } = useServerRead<{ items: Workload[] }>(
    mayAsk ? `/api/workloads?regionId=${regionId}` : null,
  );
  const { complaints } = useAtomValue(useSession().view);
  const onDevice = countBy([...complaints.values()].filter(isUnresolved), ({ assigneeId }) =>
    String(assigneeId),
  );
  const people = [...useCatalogue('people').values()].filter((person) =>
    worksIn(person, { regionId }),
  );

  return orderBy(people, ['role', 'name'], ['desc', 'asc']).map(({ id, name, role }) => {
    const workload = data?.items.find(({ userId }) => userId === id);
    const jobs = workload?.openJobs ?? onDevice[id] ?? 0;
    const facts = [
      role === 'supervisor' && roleLabels.supervisor,
      counted(jobs, 'open job'),
      workload && contactInWords(workload, now),
    ];
    return { value: id, label: name, detail: compact(facts).join(' · ') };
  });
}
