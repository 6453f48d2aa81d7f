import type { Position } from '@fsc/domain/places/position';
import { useCallback } from 'react';
import { useDevice } from '../device/context';
import { locate } from './locate';

/** Finds where the device is within a few seconds. It gives null for "no GPS", and never rejects. */
export function useLocate(): (patienceMs?: number) => Promise<Position | null> {
  const { location } = useDevice();
  return useCallback((patienceMs) => locate(location, patienceMs), [location]);
}
