import haversine from 'haversine-distance';
import { pinOf, type Pin } from '../customers/customer';

export interface Position {
  lat: number;
  lng: number;
}

export function positionOf(pin: Partial<Pin>): Position | null {
  const { lat, lng } = pinOf(pin);
  return lat === null || lng === null ? null : { lat, lng };
}

/** As the crow flies. Null unless both are on the map. */
export function metresBetween(one: Pin, other: Pin): number | null {
  const [from, to] = [positionOf(one), positionOf(other)];
  return from && to && haversine(from, to);
}

/** What a maps app is asked to find: the pin or, for a customer who has none, the address. */
export function destinationOf(customer: Pin & { address: string }): string {
  const pin = positionOf(customer);
  return pin ? `${pin.lat.toFixed(6)},${pin.lng.toFixed(6)}` : customer.address;
}
