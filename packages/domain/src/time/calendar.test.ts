import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, dayOf, instantAt, startOfDay, wallTimeOf } from './calendar';

test("the organisation's zone decides the date", () => {
  expect(wallTimeOf('2027-03-31T18:20:00.000Z', 'Asia/Kolkata')).toBe('2027-03-31T23:50');
  expect(wallTimeOf('2027-03-31T18:40:00.000Z', 'Asia/Kolkata')).toBe('2027-04-01T00:10');
});

test('every moment lies between the start of its day and the start of the next', () => {
  const zones = fc.constantFrom(
    'Asia/Kolkata',
    'Europe/Berlin',
    'America/New_York',
    'Pacific/Auckland',
  );
  const moments = fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2035, 0) }).map(instantAt);
  fc.assert(
    fc.property(zones, moments, (zone, moment) => {
      const day = dayOf(moment, zone);
      expect(startOfDay(day, zone) <= moment).toBe(true);
      expect(moment < startOfDay(addDays(day, 1), zone)).toBe(true);
    }),
    { seed: 1, numRuns: 300 },
  );
});
