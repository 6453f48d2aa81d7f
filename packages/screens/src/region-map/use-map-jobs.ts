import type { MapJob } from '@fsc/domain/places/map-job';
import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { useSession } from '../session/context';
import { useServerRead, type ServerRead } from '../session/use-server-read';

interface MapJobs extends Omit<ServerRead<unknown>, 'data'> {
  jobs: MapJob[];
}

/** A region's unclosed jobs: all of the server's, with this device's copies in place of theirs. */
export function useMapJobs(regionId: string): MapJobs {
  const { complaints } = useAtomValue(useSession().view);
  const { data, ...read } = useServerRead<{ items: MapJob[] }>(`/api/map?regionId=${regionId}`);

  const jobs = useMemo(() => {
    const byId = new Map(data?.items.map((job) => [job.id, job]));
    for (const complaint of complaints.values()) {
      if (complaint.regionId === regionId) byId.set(complaint.id, complaint);
    }
    return [...byId.values()].filter(({ status }) => status !== 'Closed');
  }, [complaints, data, regionId]);

  return { ...read, jobs };
}
