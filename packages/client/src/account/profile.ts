import type { Grant } from '@fsc/domain/accounts/credentials';
import { instantAt, type Instant } from '@fsc/domain/time/calendar';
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

/** The device's time corrected by its known offset, and never before the last server time seen. */
export function correctedNow(platform: Platform, profile: Profile): Instant {
  const corrected = platform.now() + profile.clockOffsetMs;
  return instantAt(Math.max(corrected, Date.parse(profile.serverTime)));
}
