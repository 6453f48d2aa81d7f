import Joi from 'joi';
import { decimal, optional } from '../input/fields';

/** What a reading is judged by: fixed bounds, a tolerance around an expected value, or both. */
export interface TestLimit {
  min: number | null;
  max: number | null;
  expected: number | null;
  tolerancePercent: number | null;
}

/** Offered where an expected value is entered and the preset names no tolerance. */
export const USUAL_TOLERANCE_PERCENT = 5;

export const measuredValue = optional(decimal('Measured value must be a number'));

/** The fields that a preset hands on to a result's limit. */
export const limitFields = {
  min: optional(decimal('Lowest value must be a number')).default(null),
  max: optional(decimal('Highest value must be a number')).default(null),
  tolerancePercent: optional(decimal('Tolerance must be 0–100').min(0).max(100)).default(null),
};

/** A tolerance means nothing without an expected value, and a limit with nothing set is none. */
function withoutBlanks(limit: TestLimit): TestLimit | null {
  if (limit.expected !== null) return { ...limit, tolerancePercent: limit.tolerancePercent ?? 0 };
  return limit.min === null && limit.max === null ? null : { ...limit, tolerancePercent: null };
}

export const testLimit = Joi.object<TestLimit | null>({
  ...limitFields,
  expected: optional(decimal('Expected value must be a number')).default(null),
})
  .custom(withoutBlanks)
  .allow(null);

/** Drops binary rounding noise, so that 9.66 is exactly 5% above 9.2. */
function tidy(value: number): number {
  return Number(value.toPrecision(10));
}

/** Whether to propose a pass. A value on the limit is within it. */
export function isWithin(limit: TestLimit, value: number): boolean {
  const { min, max, expected, tolerancePercent } = limit;
  if (value < (min ?? -Infinity) || value > (max ?? Infinity)) return false;
  if (expected === null) return true;

  const allowance = (Math.abs(expected) * (tolerancePercent ?? 0)) / 100;
  return tidy(Math.abs(value - expected)) <= tidy(allowance);
}

export function quantity(value: number, unit: string | null): string {
  return unit ? `${value} ${unit}` : String(value);
}

function boundsInWords({ min, max }: TestLimit, unit: string | null): string | undefined {
  if (min === null) return max === null ? undefined : `at most ${quantity(max, unit)}`;
  return max === null ? `at least ${quantity(min, unit)}` : `${min} to ${quantity(max, unit)}`;
}

/** "within 5% of 400 V", "at least 1 MΩ" or "207 to 253 V". Empty where nothing is set. */
export function limitInWords(limit: TestLimit, unit: string | null): string {
  const { expected, tolerancePercent } = limit;
  const centre = expected === null ? 'expected' : quantity(expected, unit);
  const tolerance = tolerancePercent !== null && `within ${tolerancePercent}% of ${centre}`;
  return [tolerance, boundsInWords(limit, unit)].filter(Boolean).join(' and ');
}
