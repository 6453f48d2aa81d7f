import { isAdmin } from '@fsc/domain/access/permissions';
import { router, useLocalSearchParams } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SetUpFirst, useNeedsSetup } from '../admin/setup';
import { useRegionOptions } from '../catalogues/options';
import { Picker } from '../kit/picker';
import { EmptyState, Loading } from '../kit/states';
import { space } from '../kit/theme';
import { NotSyncedYet } from '../session/not-synced-yet';
import { PartialNotice } from '../session/partial-notice';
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
      {isPartial && (
        <View style={{ marginTop: space.s }}>
          <PartialNotice />
        </View>
      )}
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
  const needsSetup = useNeedsSetup();
  const regions = useRegionOptions();
  const params = useLocalSearchParams<{ regionId?: string }>();
  const wanted = isAdmin(user) ? params.regionId : user.regionId;
  const region = regions.find(({ value }) => value === wanted) ?? regions[0];

  return (
    <Screen
      title="Map"
      subtitle={isAdmin(user) ? undefined : region?.label}
      back="phone"
      scroll="none"
      wide
      actions={
        isAdmin(user) &&
        region && (
          <Picker
            label="Region"
            options={regions}
            value={region?.value}
            onChange={(regionId) => router.setParams({ regionId })}
          />
        )
      }
    >
      {region && <RegionJobs key={region.value} regionId={region.value} />}
      {!region && (needsSetup ? <SetUpFirst /> : <NotSyncedYet />)}
    </Screen>
  );
}
