import { expect, test } from 'vitest';
import { gazetteerGeocoder } from './gazetteer';

const shop = { latitude: 19.07, longitude: 72.88, formattedAddress: '12 Market Rd, Sample City' };
const city = { latitude: 19, longitude: 72.8, formattedAddress: 'Sample City' };
const { forward } = gazetteerGeocoder({ addresses: [city, shop] });

test('a street address in the gazetteer is preferred to its town', async () => {
  expect(await forward('12 market road, sample city')).toEqual([shop]);
  expect(await forward('112 Market Rd, Sample City')).toEqual([city]);
});
