import { expect, test } from 'vitest';
import { parse } from '../input/validate';
import { isWithin, testLimit } from './limit';
import { noTestResult, readingOf } from './work-log';

test.each([
  [{ expected: 400, tolerancePercent: 5 }, [380, 400, 420], [379.9, 420.1, -400, 0]],
  [{ expected: '9,2', tolerancePercent: 5 }, [8.74, 9.66], [8.73, 9.67]],
  [{ expected: -48, tolerancePercent: 5 }, [-50.4, -45.6], [-50.5, 48]],
  [{ min: 1 }, [1, 550], [0.99, 0]],
  [{ max: 0 }, [0, -3], [0.01]],
  [{ min: 207, max: 253, expected: 250, tolerancePercent: 5 }, [237.5, 253], [230, 254]],
])('the limit %o passes %o and fails %o', (typed, passing, failing) => {
  const limit = parse(testLimit, typed);
  expect([...passing, ...failing].filter((value) => isWithin(limit, value))).toEqual(passing);
});

test.each([
  [{ expected: '', tolerancePercent: 5 }, 'Voc: 0 V'],
  [{ expected: 400, tolerancePercent: 5 }, 'Voc: 0 V, expected within 5% of 400 V'],
  [{ min: 0, tolerancePercent: 5 }, 'Voc: 0 V, expected at least 0 V'],
  [{ max: 2 }, 'Voc: 0 V, expected at most 2 V'],
  [{ min: 207, max: 253 }, 'Voc: 0 V, expected 207 to 253 V'],
])('a reading with the limit %o is spelled "%s"', (typed, words) => {
  const result = { testName: 'Voc', value: 0, unit: 'V', testLimit: parse(testLimit, typed) };
  expect(readingOf({ ...noTestResult, ...result })).toBe(words);
});
