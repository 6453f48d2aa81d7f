import type { Instant } from '../time/calendar';
import type { SignedInUser } from './user';

/** A user as admins see them. */
export interface Account extends SignedInUser {
  lastContactAt: Instant | null;
}

/** The answer to a password reset. This is the only time that the password can be read. */
export interface PasswordReset {
  temporaryPassword: string;
}
