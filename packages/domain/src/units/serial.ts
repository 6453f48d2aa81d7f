import Joi from 'joi';
import { asPlainCode } from '../input/digits';
import { saying } from '../input/fields';

const SERIAL = /^[A-Za-z0-9-]{6,30}$/;

export const serial = saying(
  'Serial must be 6–30 letters, digits or hyphens',
  Joi.string()
    .description('6–30 letters, digits or hyphens; saved in upper case')
    .custom((typed: string, helpers) => {
      const value = asPlainCode(typed);
      return SERIAL.test(value) ? value.toUpperCase() : helpers.error('any.invalid');
    }),
);
