import { expect, test } from 'vitest';
import { boundsOf, regionAround } from './map-region';

test.each([
  { south: 18.5, west: 73.8, north: 18.5, east: 73.8 },
  { south: -4.6, west: 34, north: 4.2, east: 41.8 },
])('the map shows all of a frame, with room around it', (frame) => {
  const { south, west, north, east } = boundsOf(regionAround(frame));
  const margins = [frame.south - south, frame.west - west, north - frame.north, east - frame.east];
  expect(Math.min(...margins)).toBeGreaterThan(0.001);
});

test('a region is never larger than the world, which iOS refuses', () => {
  expect(regionAround({ south: -80, west: -170, north: 80, east: 170 })).toMatchObject({
    latitudeDelta: 180,
    longitudeDelta: 360,
  });
});
