import type { Grant } from '@fsc/domain/accounts/credentials';
import { instantAt, type Instant } from '@fsc/domain/time/calendar';
import { clamp } from 'es-toolkit';
import type { Platform } from '../platform';

/** What every grant and sync reply says about the account. */
export type Contact = Pick<Grant, 'user' | 'organisation' | 'serverTime'>;

/** The cached sign-in, which lets the app open with no signal. */
export interface Profile extends Contact {
  serverUrl: string;
  /** What to add to the device's clock to get the server's. */
  clockOffsetMs: number;
}

export function profileFrom(platform: Platform, contact: Contact): Profile {
  const { user, organisation, serverTime } = contact;
  const clockOffsetMs = Date.parse(serverTime) - platform.now();
  return { user, organisation, serverTime, serverUrl: platform.serverUrl, clockOffsetMs };
}

/**
 * The profile after the reply to a request sent at `sentAtMs`, by the device's clock. `serverTime` can
 * be from any moment of the round trip, which lasts hours if the app is suspended during it. So
 * `clockOffsetMs` moves only as far as the reply proves it wrong.
 */
export function updateProfile(
  platform: Platform,
  previous: Profile,
  contact: Contact,
  sentAtMs: number,
): Profile {
  const profile = profileFrom(platform, contact);
  const minOffsetMs = profile.clockOffsetMs;
  const roundTripMs = Math.max(platform.now() - sentAtMs, 0);
  const clockOffsetMs = clamp(previous.clockOffsetMs, minOffsetMs, minOffsetMs + roundTripMs);
  return { ...profile, clockOffsetMs };
}

/** The device's time corrected by its known offset, and never before the last server time seen. */
export function correctedNow(platform: Platform, profile: Profile): Instant {
  const corrected = platform.now() + profile.clockOffsetMs;
  return instantAt(Math.max(corrected, Date.parse(profile.serverTime)));
}
