import type Joi from 'joi';
import { RefusalError, refuse, type Refusal } from '../refusals';

export type Validated<Value> =
  { value: Value; refusal?: undefined } | { value?: undefined; refusal: Refusal };

const MOST_VALUES_IN_A_FORM = 200;

/** Listing every fault in a vast input would take seconds, and can overflow the stack. */
function isVast(input: unknown): boolean {
  const values = [input];
  for (const value of values) {
    const inner: unknown[] = typeof value === 'object' && value ? Object.values(value) : [];
    if (values.length + inner.length > MOST_VALUES_IN_A_FORM) return true;
    values.push(...inner);
  }
  return false;
}

/** Checks a form or a request, giving the first sentence for each field that is wrong. */
export function validate<Value>(schema: Joi.Schema<Value>, input: unknown): Validated<Value> {
  // joi is several times quicker with its default options, so only wrong input pays for others.
  const quick = schema.validate(input ?? {});
  if (!quick.error) return { value: quick.value };

  const result = schema.validate(input ?? {}, {
    abortEarly: isVast(input),
    errors: { wrap: { label: false } },
  });
  if (!result.error) return { value: result.value };

  const fields = new Map<string, string>();
  for (const { path, message } of result.error.details) {
    const field = path.join('.');
    if (!fields.has(field)) fields.set(field, message);
  }
  const [detail = result.error.message] = fields.values();
  return { refusal: { ...refuse('invalid-input'), detail, fields: Object.fromEntries(fields) } };
}

/** As `validate`, but throws the refusal. */
export function parse<Value>(schema: Joi.Schema<Value>, input: unknown): Value {
  const { value, refusal } = validate(schema, input);
  if (refusal) throw new RefusalError(refusal);
  return value;
}
