import type { Position } from '@fsc/domain/places/position';
import { useEffect, useRef, type RefObject } from 'react';
import { useLocate } from '../places/use-locate';

const FIX_EVERY_MS = 30_000;

/** Looks for a fix while the camera is open, so that the shutter never waits for one. */
export function useLatestPosition(isLooking: boolean): RefObject<Position | null> {
  const locate = useLocate();
  const latest = useRef<Position | null>(null);

  useEffect(() => {
    let isOver = !isLooking;
    let timer: ReturnType<typeof setTimeout> | undefined;

    async function look(): Promise<void> {
      latest.current = await locate(FIX_EVERY_MS);
      // Having no fix may mean a refusal, and nobody should be asked twice.
      if (latest.current && !isOver) timer = setTimeout(() => void look(), FIX_EVERY_MS);
    }

    if (isLooking) void look();
    return () => {
      isOver = true;
      clearTimeout(timer);
    };
  }, [isLooking, locate]);

  return latest;
}
