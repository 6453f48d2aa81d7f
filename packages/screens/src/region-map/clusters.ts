import type { MapJob } from '@fsc/domain/places/map-job';
import { positionOf, type Position } from '@fsc/domain/places/position';
import Supercluster from 'supercluster';
import type { Bounds } from '../device/map';

/** One job, or several that are too close to tell apart at this zoom. */
export interface Cluster extends Position {
  id: string;
  jobs: MapJob[];
}

const TILE_PX = 256;
const NEIGHBOUR_PX = 48;

/** Past any map's closest zoom, so that jobs at one address never hide each other. */
const ALWAYS = 22;

/** Gives a function that finds the clusters in a view of a map that is `width` points wide. */
export function clusterJobs(jobs: MapJob[]): (view: Bounds, width: number) => Cluster[] {
  const index = new Supercluster<{ job: MapJob }>({
    extent: TILE_PX,
    radius: NEIGHBOUR_PX,
    maxZoom: ALWAYS,
  });
  index.load(
    jobs.flatMap((job) => {
      const pin = positionOf(job.customer);
      if (!pin) return [];
      const geometry = { type: 'Point' as const, coordinates: [pin.lng, pin.lat] };
      return { type: 'Feature', geometry, properties: { job } };
    }),
  );

  return ({ south, west, north, east }, width) => {
    const zoom = Math.round(Math.log2((width / TILE_PX) * (360 / (east - west))));
    return index.getClusters([west, south, east, north], zoom).map(({ geometry, properties }) => {
      const [lng = 0, lat = 0] = geometry.coordinates;
      if (!('cluster' in properties))
        return { id: properties.job.id, lat, lng, jobs: [properties.job] };

      const leaves = index.getLeaves(properties.cluster_id, Infinity);
      return { id: `${lat},${lng}`, lat, lng, jobs: leaves.map((leaf) => leaf.properties.job) };
    });
  };
}
