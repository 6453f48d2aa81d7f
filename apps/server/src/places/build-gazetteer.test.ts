import { gazetteerGeocoder } from '@fsc/domain/places/gazetteer';
import { expect, test } from 'vitest';
import { buildGazetteer } from './build-gazetteer';

test("another country's gazetteer finds its towns, and carries the credit", async () => {
  const kenya = await buildGazetteer('ke', []);
  const [match] = await gazetteerGeocoder(kenya).forward('Oginga Odinga St, kisumu');

  expect([match.latitude, match.longitude]).toEqual([
    expect.closeTo(-0.1, 1),
    expect.closeTo(34.76, 1),
  ]);
  expect(kenya.credit).toContain('GeoNames');
});

test('areas are states or districts, however they are typed', async () => {
  const { addresses } = await buildGazetteer('IN', ['goa', 'NASHIK']);
  const names = addresses.map(({ formattedAddress }) => formattedAddress);

  expect(names).toContain('Ozar, Nashik, Maharashtra');
  expect(names).toContainEqual(expect.stringMatching(/, Goa$/));
  expect(names.filter((name) => !/Goa|Nashik/.test(name))).toEqual([]);
});

test('an unknown country or area is refused, saying what would do', async () => {
  await expect(buildGazetteer('India', [])).rejects.toThrow('two-letter country code');
  await expect(buildGazetteer('IN', ['Maharastra'])).rejects.toThrow(/"Maharastra".*Maharashtra/);
});
