import Joi from 'joi';
import { asPlainCode } from '../input/digits';
import { saying } from '../input/fields';

const PHONE_CHARACTERS = /^\(?\+?[\d ()-]{7,30}$/;
const LONGEST_COUNTRY_CODE = 3;

export function digitsOf(phoneNumber: string): string {
  return phoneNumber.replace(/\D/g, '');
}

/** The number as a dialler takes it. */
export function diallable(phoneNumber: string): string {
  return phoneNumber.replace(/(?<=\+\d+ ?)\(0\)|[^\d+]/g, '');
}

export const phone = saying(
  'Phone must be 7–15 digits',
  Joi.string()
    .description('7–15 digits, with +, spaces, hyphens or brackets if wanted')
    .custom((typed: string, helpers) => {
      const value = asPlainCode(typed);
      const { length } = digitsOf(value);
      const isValid = PHONE_CHARACTERS.test(value) && length >= 7 && length <= 15;
      return isValid ? value : helpers.error('any.invalid');
    }),
);

function extendsNumber(longer: string, shorter: string): boolean {
  return longer.endsWith(shorter) && longer.length - shorter.length <= LONGEST_COUNTRY_CODE;
}

/** True for one number written with and without its country code or leading zero. */
export function isSamePhone(first: string, second: string): boolean {
  const one = digitsOf(first).replace(/^0+/, '');
  const other = digitsOf(second).replace(/^0+/, '');
  return extendsNumber(one, other) || extendsNumber(other, one);
}
