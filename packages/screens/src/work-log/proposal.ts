import { validate } from '@fsc/domain/input/validate';
import { isWithin, limitInWords, measuredValue, testLimit } from '@fsc/domain/work-logs/limit';
import type { Values } from '../forms/use-form';

interface Proposal {
  /** Missing until there is both a limit and a measured value. */
  pass?: boolean;
  explanation?: string;
}

/** The result that a half-filled test form points to. */
export function proposalFor(values: Values): Proposal {
  const { value: limit } = validate(testLimit, values.testLimit);
  if (!limit) return {};

  const words = limitInWords(limit, values.unit);
  const { value } = validate<number | null>(measuredValue, values.value ?? '');
  if (typeof value !== 'number') return { explanation: `A pass is ${words}.` };

  const pass = isWithin(limit, value);
  return {
    pass,
    explanation: `${pass ? 'Pass' : 'Fail'} proposed: a pass is ${words}. You decide.`,
  };
}
