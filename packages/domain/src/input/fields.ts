import Joi from 'joi';
import { asPlainCode } from './digits';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const DAY = /^(19[7-9]\d|2[01]\d\d)-\d\d-\d\d$/;
const INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;

/** PostgreSQL can store neither NUL nor half a surrogate pair. */
const UNSTORABLE = /[\0\p{Cs}]/gu;

/** Gives a field one sentence for every way it can be wrong. */
export function saying<Schema extends Joi.AnySchema>(sentence: string, schema: Schema): Schema {
  return schema.messages({ '*': sentence });
}

/** Lets a field be left out, null or blank. Blank becomes null, so that an edit can clear it. */
export function optional(schema: Joi.AnySchema): Joi.AnySchema {
  const blank = Joi.string().trim().valid('', null);
  return Joi.alternatives().conditional(blank, {
    // oxlint-disable-next-line unicorn/no-thenable -- joi's name for the matching branch
    then: Joi.any().custom(() => null),
    otherwise: schema,
  });
}

export function isId(value: string): boolean {
  return UUID.test(value);
}

export function id(sentence = '{#label} must be a UUID'): Joi.StringSchema {
  return saying(sentence, Joi.string().lowercase().pattern(UUID));
}

export function oneOf(sentence: string, values: readonly string[]): Joi.StringSchema {
  return saying(sentence, Joi.string().valid(...values));
}

/** Free text. Its length is counted in characters, after trimming. */
export function text(label: string, max: number, min = 1): Joi.StringSchema {
  const limit = max.toLocaleString('en-US');
  const wrongLength =
    min > 1
      ? `${label} must be ${min}–${limit} characters`
      : `${label} can be up to ${limit} characters`;
  const missing = min > 1 ? wrongLength : `${label} is required`;

  return Joi.string()
    .description(`${min}–${limit} characters`)
    .custom((typed: string, helpers) => {
      const value = typed.replace(UNSTORABLE, '').trim();
      const { length } = Array.from(value);
      if (length < min) return helpers.error('any.required');
      return length > max ? helpers.error('string.max') : value;
    })
    .messages({ '*': missing, 'string.max': wrongLength, 'string.base': `${label} must be text` });
}

/** Numbers as people type them: in any script's digits, with a decimal point or comma. */
const typed: { number(): Joi.NumberSchema } = Joi.extend({
  type: 'number',
  base: Joi.number(),
  prepare(value: unknown, helpers: Joi.CustomHelpers) {
    if (typeof value !== 'string') return { value };
    const plain = asPlainCode(value);
    if (/^[+-]?[1-9]\d{0,2},\d{3}$/.test(plain)) {
      const readings = { whole: plain.replace(',', ''), fraction: plain.replace(',', '.') };
      return { value, errors: helpers.error('number.ambiguous', readings) };
    }
    return { value: plain.replace(',', '.') };
  },
});

export function decimal(sentence: string): Joi.NumberSchema {
  return typed.number().messages({
    '*': sentence,
    'number.ambiguous': 'The comma is ambiguous: type {#whole} or {#fraction}',
  });
}

export function wholeNumber(label: string, min: number, max: number): Joi.NumberSchema {
  const sentence = `${label} must be ${min}–${max.toLocaleString('en-US')}`;
  return decimal(sentence).integer().min(min).max(max);
}

export function isDay(value: string): boolean {
  // `Date` either rejects a day past the month's end or rolls it over into the next month.
  return DAY.test(value) && new Date(value).getUTCDate() === Number(value.slice(-2));
}

export function day(label: string): Joi.StringSchema {
  const schema = Joi.string()
    .description('YYYY-MM-DD')
    .custom((value: string, helpers) => {
      const plain = asPlainCode(value);
      return isDay(plain) ? plain : helpers.error('any.invalid');
    });
  return saying(`${label} must be a real date`, schema);
}

export function instant(label: string): Joi.StringSchema {
  const schema = Joi.string()
    .description('ISO 8601, with a time zone')
    .custom((value: string, helpers) => {
      const wellFormed = INSTANT.test(value) && isDay(value.slice(0, 10));
      return (wellFormed && new Date(value).toJSON()) || helpers.error('any.invalid');
    });
  return saying(`${label} must be a date and time`, schema);
}

export const latitudeNumber = decimal('Latitude must be from -90 to 90').min(-90).max(90);
export const longitudeNumber = decimal('Longitude must be from -180 to 180').min(-180).max(180);
export const latitude = optional(latitudeNumber);
export const longitude = optional(longitudeNumber);
export const reason = text('Reason', 500);
