import type { Position } from './position';

export interface Place {
  latitude: number;
  longitude: number;
  formattedAddress: string;
}

export interface Geocoder {
  /** The places that fit the address best. Several mean that the user must choose. */
  forward: (address: string) => Promise<Place[]>;
}

export function positionOfPlace({ latitude, longitude }: Place): Position {
  return { lat: latitude, lng: longitude };
}

/** The match that gave the pin. A pin that lies on none of them was placed by someone. */
export function placeUnder(pin: Position | null, matches: Place[]): Place | undefined {
  return matches.find(({ latitude, longitude }) => latitude === pin?.lat && longitude === pin.lng);
}

/** The pin once an address is retyped, given its matches before and after. A placed pin stays. */
export function pinAfterGeocoding(
  pin: Position | null,
  before: Place[],
  after: Place[],
): Position | null {
  const isPlaced = pin && !placeUnder(pin, before);
  if (isPlaced || placeUnder(pin, after)) return pin;
  const [match, rival] = after;
  return match && !rival ? positionOfPlace(match) : null;
}
