import { pinOf, type Pin } from '../customers/customer';

export interface Position {
  lat: number;
  lng: number;
}

export function positionOf(pin: Partial<Pin>): Position | null {
  const { lat, lng } = pinOf(pin);
  return lat === null || lng === null ? null : { lat, lng };
}

/** What a maps app is asked to find: the pin or, for a customer who has none, the address. */
export function destinationOf(customer: Pin & { address: string }): string {
  const pin = positionOf(customer);
  return pin ? `${pin.lat.toFixed(6)},${pin.lng.toFixed(6)}` : customer.address;
}
