import { ticketLabel } from '@fsc/domain/complaints/complaint';
import type { MapJob } from '@fsc/domain/places/map-job';
import { metresBetween, positionOf } from '@fsc/domain/places/position';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { statusTones } from '../complaint/badges';
import type { Bounds, MapPin } from '../device/map';
import { Column } from '../kit/layout';
import { Sheet } from '../kit/sheet';
import { Heading } from '../kit/text';
import { radius, space, useColours, useIsDesk, type Colours } from '../kit/theme';
import { MapView } from '../places/map-view';
import { frameAround } from '../places/service-area';
import { clusterJobs, type Cluster } from './clusters';
import { JobList } from './job-list';

/** Zooming would not part jobs this close, so they are listed instead. */
const ONE_PLACE_METRES = 100;

function frameOf(jobs: MapJob[]): Bounds {
  return frameAround(compact(jobs.map(({ customer }) => positionOf(customer))));
}

function isOnePlace({ south, west, north, east }: Bounds): boolean {
  const across = metresBetween({ lat: south, lng: west }, { lat: north, lng: east });
  return (across ?? 0) < ONE_PLACE_METRES;
}

function pinOf({ jobs, ...place }: Cluster, colours: Colours): MapPin {
  const [job, another] = jobs;
  const alarm = jobs.some(({ slaBreached }) => slaBreached) ? colours.danger : undefined;
  if (!job || another) {
    return {
      ...place,
      label: `${jobs.length} jobs`,
      count: jobs.length,
      colour: alarm ?? colours.neutral,
    };
  }
  const label = `${ticketLabel(job)} · ${job.customer.name}`;
  return { ...place, label, colour: alarm ?? colours[statusTones[job.status]] };
}

/** Jobs on a map, beside a list of those in view and those that have no pin. */
export function JobMap({ jobs }: { jobs: MapJob[] }): ReactNode {
  const colours = useColours();
  const isDesk = useIsDesk();
  const [frame, setFrame] = useState(() => frameOf(jobs));
  const [view, setView] = useState<Bounds>();
  const [width, setWidth] = useState(0);
  const [atOnePlace, setAtOnePlace] = useState<MapJob[]>();

  const clustersIn = useMemo(() => clusterJobs(jobs), [jobs]);
  const clusters = useMemo(
    () => (width > 0 ? clustersIn(view ?? frame, width) : []),
    [clustersIn, frame, view, width],
  );
  const listed = useMemo(() => {
    const inView = new Set(clusters.flatMap((cluster) => cluster.jobs));
    return view ? jobs.filter((job) => inView.has(job) || !positionOf(job.customer)) : jobs;
  }, [clusters, jobs, view]);

  function open({ id }: MapJob): void {
    setAtOnePlace(undefined);
    router.push(`/complaints/${id}`);
  }

  function press(pinId: string): void {
    const pressed = clusters.find(({ id }) => id === pinId)?.jobs ?? [];
    const [job, another] = pressed;
    if (!job) return;
    if (!another) open(job);
    else if (isOnePlace(frameOf(pressed))) setAtOnePlace(pressed);
    else setFrame(frameOf(pressed));
  }

  return (
    <Column grow style={[styles.split, isDesk && styles.across]}>
      <MapView
        label="Map of unclosed jobs"
        frame={frame}
        pins={clusters.map((cluster) => pinOf(cluster, colours))}
        onPinPress={press}
        onViewChange={setView}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.map}
      />
      <View style={[styles.list, isDesk && styles.beside, { backgroundColor: colours.surface }]}>
        <Heading level={2} kind="label" colour="neutral" style={styles.count}>
          {listed.length} of {jobs.length} unclosed
        </Heading>
        <JobList jobs={listed} onOpen={open} />
      </View>
      {atOnePlace && (
        <Sheet
          tall
          title={`${atOnePlace.length} jobs here`}
          onClose={() => setAtOnePlace(undefined)}
        >
          <Column grow style={styles.edgeToEdge}>
            <JobList jobs={atOnePlace} onOpen={open} />
          </Column>
        </Sheet>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  split: { paddingVertical: space.m },
  across: { flexDirection: 'row' },
  map: { flex: 3 },
  list: { flex: 2, borderRadius: radius.group, overflow: 'hidden' },
  beside: { flex: 1, minWidth: 340 },
  count: { paddingHorizontal: space.l, paddingVertical: space.s },
  edgeToEdge: { marginHorizontal: -space.l },
});
