import { gazetteerGeocoder, type Gazetteer } from '@fsc/domain/places/gazetteer';
import { positionOfPlace, type Geocoder } from '@fsc/domain/places/geocoder';
import type { Position } from '@fsc/domain/places/position';
import type { Bounds } from '../device/map';
import bundled from './gazetteer.json';

export const gazetteer: Gazetteer = bundled;
export const geocoder: Geocoder = gazetteerGeocoder(gazetteer);

/** The smallest frame that shows every position or, with none, the whole service area. */
export function frameAround(positions: Position[]): Bounds {
  const shown = positions.length > 0 ? positions : gazetteer.addresses.map(positionOfPlace);
  return shown.reduce(
    ({ south, west, north, east }, { lat, lng }) => ({
      south: Math.min(south, lat),
      west: Math.min(west, lng),
      north: Math.max(north, lat),
      east: Math.max(east, lng),
    }),
    { south: 90, west: 180, north: -90, east: -180 },
  );
}
