import { expect, test } from 'vitest';
import { formatDistance } from './format';
import { locate } from './locate';

const here = { lat: 18.5, lng: 73.8 };
const allowed = (currentPosition) => ({ isAllowed: async () => true, currentPosition });

test('a fix gives the position', async () => {
  expect(await locate(allowed(async () => here))).toEqual(here);
});

test.each([
  ['is denied', { isAllowed: async () => false, currentPosition: async () => here }],
  ['fails', allowed(() => Promise.reject(new Error('Location is off')))],
  ['never answers', allowed(() => new Promise(() => {}))],
  ['reports 0,0', allowed(async () => ({ lat: 0, lng: 0 }))],
])('a GPS that %s gives none', async (_how, location) => {
  expect(await locate(location, 10)).toBeNull();
});

test('distances are rounded to what a phone can tell', () => {
  expect([43, 994, 996, 2440, 9960].map(formatDistance)).toEqual([
    '40 m',
    '990 m',
    '1.0 km',
    '2.4 km',
    '10 km',
  ]);
});
