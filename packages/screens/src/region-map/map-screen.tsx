import { isAdmin, mayManage } from '@fsc/domain/access/permissions';
import { router, useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { useRegionOptions } from '../catalogues/options';
import { Banner } from '../kit/banner';
import { Picker } from '../kit/picker';
import { EmptyState, Loading } from '../kit/states';
import { useIsOnline, useUser } from '../session/state';
import { Screen } from '../shell/screen';
import { JobMap } from './job-map';
import { useMapJobs } from './use-map-jobs';

function RegionJobs({ regionId }: { regionId: string }): ReactNode {
  const { jobs, isLoading, refusal } = useMapJobs(regionId);
  const isPartial = !useIsOnline() || refusal !== undefined;
  if (jobs.length === 0 && isLoading) return <Loading />;
  return (
    <>
      {isPartial && <Banner text="Some jobs may be missing. Connect to see them all." />}
      {jobs.length > 0 ? (
        <JobMap jobs={jobs} />
      ) : (
        <EmptyState
          icon={MapIcon}
          title="No unclosed jobs"
          text="New complaints in this region will show here."
        />
      )}
    </>
  );
}

export function MapScreen(): ReactNode {
  const user = useUser();
  const regions = useRegionOptions();
  const params = useLocalSearchParams<{ regionId?: string }>();
  const wanted = isAdmin(user) ? params.regionId : user.regionId;
  const region = regions.find(({ value }) => value === wanted) ?? regions[0];

  function content(): ReactNode {
    if (!region)
      return <EmptyState icon={MapIcon} title="No regions yet" text="An admin adds them." />;
    if (mayManage(user, { regionId: region.value })) {
      return <RegionJobs key={region.value} regionId={region.value} />;
    }
    return (
      <EmptyState icon={Lock} title="Not permitted" text="The map is for supervisors and admins." />
    );
  }

  return (
    <Screen
      title="Map"
      subtitle={isAdmin(user) ? undefined : region?.label}
      back="phone"
      scroll="none"
      wide
      actions={
        isAdmin(user) && (
          <Picker
            label="Region"
            options={regions}
            value={region?.value}
            onChange={(regionId) => router.setParams({ regionId })}
          />
        )
      }
    >
      {content()}
    </Screen>
  );
}
