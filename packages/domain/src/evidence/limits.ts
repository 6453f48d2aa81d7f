import { refuse, type Refusal } from '../refusals';
import { mediaTypes, type MediaType } from './evidence';

const MEGABYTE = 1024 * 1024;

export const evidenceLimits = {
  photoBytes: 15 * MEGABYTE,
  videoBytes: 200 * MEGABYTE,
  videoSeconds: 60,
  itemsPerComplaint: 30,
} as const;

/** A recorder told to stop at 60 s runs a fraction over. */
const RECORDER_OVERRUN_SECONDS = 1;

interface MediaFacts {
  mediaType: MediaType;
  sizeBytes: number;
  durationSeconds?: number | null;
}

/** The limit that one more item would break on a complaint that holds `itemCount`. */
export function brokenLimit(item: MediaFacts, itemCount: number): Refusal | undefined {
  const { photoBytes, videoBytes, videoSeconds, itemsPerComplaint } = evidenceLimits;
  if (itemCount >= itemsPerComplaint) return refuse('too-much-evidence');
  if (mediaTypes[item.mediaType].kind === 'photo') {
    return item.sizeBytes > photoBytes ? refuse('photo-too-large') : undefined;
  }
  if (item.sizeBytes > videoBytes) return refuse('video-too-large');
  const isTooLong = (item.durationSeconds ?? 0) >= videoSeconds + RECORDER_OVERRUN_SECONDS;
  return isTooLong ? refuse('video-too-long') : undefined;
}
