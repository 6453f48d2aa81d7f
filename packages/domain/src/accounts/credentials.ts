import Joi from 'joi';
import { saying, text } from '../input/fields';
import type { Organisation } from '../organisation';
import type { Instant } from '../time/calendar';
import type { SignedInUser } from './user';

export const username = text('Username', 100).lowercase().normalize('NFC');

export interface SignInInput {
  username: string;
  password: string;
  /** Browsers ask for the refresh token as an HttpOnly cookie, so that scripts never see it. */
  useCookie?: boolean;
}

export const signInInput = Joi.object<SignInInput>({
  username: username.required(),
  password: saying('Enter your password', Joi.string().max(200).required()),
  useCookie: Joi.boolean(),
});

export interface PasswordChange {
  currentPassword: string;
  newPassword: string;
}

export const passwordChangeInput = Joi.object<PasswordChange>({
  currentPassword: saying('Enter your current password', Joi.string().max(200).required()),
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
