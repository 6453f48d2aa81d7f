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

export function brokenFileLimit(item: MediaFacts): Refusal | undefined {
  const { photoBytes, videoBytes, videoSeconds } = evidenceLimits;
  if (mediaTypes[item.mediaType].kind === 'photo') {
    return item.sizeBytes > photoBytes ? refuse('photo-too-large') : undefined;
  }
  if (item.sizeBytes > videoBytes) return refuse('video-too-large');
  const isTooLong = (item.durationSeconds ?? 0) >= videoSeconds + RECORDER_OVERRUN_SECONDS;
  return isTooLong ? refuse('video-too-long') : undefined;
}

/** Why a complaint that holds `itemCount` can take no more, if it cannot. */
export function brokenCountLimit(itemCount: number): Refusal | undefined {
  return itemCount >= evidenceLimits.itemsPerComplaint ? refuse('too-much-evidence') : undefined;
}

/** The limit that one more item would break on a complaint that holds `itemCount`. */
export function brokenLimit(item: MediaFacts, itemCount: number): Refusal | undefined {
  return brokenCountLimit(itemCount) ?? brokenFileLimit(item);
}
