import type { Bounds } from '@fsc/screens/device/map';
import type { Region } from 'react-native-maps';

/** A few streets, for a frame that is one point. */
const SMALLEST_SPAN_DEGREES = 0.003;
const ROOM_AT_EDGES = 1.4;

export function regionAround({ south, west, north, east }: Bounds): Region {
  const spanOf = (degrees: number, most: number): number =>
    Math.min(Math.max(degrees * ROOM_AT_EDGES, SMALLEST_SPAN_DEGREES), most);
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: spanOf(north - south, 180),
    longitudeDelta: spanOf(east - west, 360),
  };
}

export function boundsOf({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds {
  return {
    south: latitude - latitudeDelta / 2,
    west: longitude - longitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
  };
}
