import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clusterJobs } from './clusters';

const jobAt = ([lat, lng], index) => ({ id: String(index), customer: { lat, lng } });
const region = { south: 17, west: 72, north: 21, east: 76 };

test('every job in view is in exactly one cluster, however wide the map', () => {
  const within = (min, max) => fc.double({ min, max, noNaN: true });
  const places = fc.array(fc.tuple(within(18, 19), within(73, 74)), {
    maxLength: 200,
    size: 'max',
  });
  fc.assert(
    fc.property(places, fc.integer({ min: 288, max: 4000 }), (positions, width) => {
      const jobs = positions.map(jobAt);
      const shown = clusterJobs(jobs)(region, width).flatMap((cluster) => cluster.jobs);
      expect(shown.toSorted((one, other) => one.id - other.id)).toEqual(jobs);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('jobs at one address stay together at the closest zoom, and one with no pin is left off', () => {
  const jobs = [
    [18.5, 73.8],
    [18.5, 73.8],
    [null, null],
  ].map(jobAt);
  const street = { south: 18.4999, west: 73.7999, north: 18.5001, east: 73.8001 };
  expect(clusterJobs(jobs)(street, 390).map((cluster) => cluster.jobs.length)).toEqual([2]);
});
