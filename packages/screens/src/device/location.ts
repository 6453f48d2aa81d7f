import type { Position } from '@fsc/domain/places/position';

/** The device's GPS. Screens reach it through `useLocate`, which never waits long. */
export interface DeviceLocation {
  /** Asks the user if they have not yet decided. */
  isAllowed: () => Promise<boolean>;
  /** May reject, and indoors may never settle. */
  currentPosition: () => Promise<Position>;
}
