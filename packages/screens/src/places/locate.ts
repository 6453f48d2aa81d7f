import { positionOf, type Position } from '@fsc/domain/places/position';
import { withTimeout } from 'es-toolkit';
import type { DeviceLocation } from '../device/location';

const FIX_PATIENCE_MS = 5000;

/** Where the device is, or null when that is denied, fails or takes too long. */
export async function locate(
  location: DeviceLocation,
  patienceMs = FIX_PATIENCE_MS,
): Promise<Position | null> {
  try {
    if (!(await location.isAllowed())) return null;
    return positionOf(await withTimeout(location.currentPosition, patienceMs));
  } catch {
    return null;
  }
}
