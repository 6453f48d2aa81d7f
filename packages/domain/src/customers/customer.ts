import type { Instant } from '../time/calendar';

/** A place on the map. Both are null when there is none. */
export interface Pin {
  lat: number | null;
  lng: number | null;
}

export interface Customer extends Pin {
  id: string;
  name: string;
  phone: string;
  address: string;
  regionId: string;
  createdAt: Instant;
}

export type NewCustomer = Omit<Customer, 'createdAt' | keyof Pin> & Partial<Pin>;

/** Half a position is none, and so is the 0,0 that a device without a fix reports. */
export function pinOf({ lat = null, lng = null }: Partial<Pin>): Pin {
  const isMissing = lat === null || lng === null || (lat === 0 && lng === 0);
  return isMissing ? { lat: null, lng: null } : { lat, lng };
}
