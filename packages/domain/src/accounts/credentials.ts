import Joi from 'joi';
import { text } from '../input/fields';
import type { Organisation } from '../organisation';
import type { Instant } from '../time/calendar';
import type { SignedInUser } from './user';

export const username = text('Username', 100).lowercase().normalize('NFC');

/** For a password that already exists, so it has no minimum length. */
function createPasswordSchema(label: string): Joi.StringSchema {
  return Joi.string()
    .max(200)
    .required()
    .messages({
      '*': `${label} is required`,
      'string.max': `${label} can be up to 200 characters`,
    });
}

export interface SignInInput {
  username: string;
  password: string;
  /** Browsers ask for the refresh token as an HttpOnly cookie, so that scripts never see it. */
  useCookie?: boolean;
}

export const signInInput = Joi.object<SignInInput>({
  username: username.required(),
  password: createPasswordSchema('Password'),
  useCookie: Joi.boolean(),
});

export interface PasswordChange {
  currentPassword: string;
  newPassword: string;
}

export const passwordChangeInput = Joi.object<PasswordChange>({
  currentPassword: createPasswordSchema('Current password'),
  newPassword: Joi.string()
    .min(10)
    .max(200)
    .invalid(Joi.ref('currentPassword'))
    .required()
    .messages({
      '*': 'Password must be 10–200 characters',
      'any.invalid': 'Choose a password that differs from the current one',
    }),
});

/** The answer to a sign-in or a refresh. */
export interface Grant {
  accessToken: string;
  refreshToken?: string;
  user: SignedInUser;
  organisation: Organisation;
  serverTime: Instant;
}
