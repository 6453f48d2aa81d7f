import { expect, test } from 'vitest';
import { diallable } from '../customers/phone';
import { destinationOf, metresBetween } from './position';

const none = { lat: null, lng: null };

test('a minute of latitude is a nautical mile, and a missing pin has no distance', () => {
  expect(metresBetween({ lat: 18, lng: 73 }, { lat: 18 + 1 / 60, lng: 73 })).toBeCloseTo(1852, -1);
  expect(metresBetween({ lat: 18, lng: 73 }, none)).toBeNull();
});

test('Navigate uses the pin, or the address where there is none', () => {
  const address = '22 Station Road';
  expect(destinationOf({ lat: -1.2921, lng: 36.8219, address })).toBe('-1.292100,36.821900');
  expect(destinationOf({ ...none, address })).toBe(address);
});

test.each([
  ['+91 98220-10431', '+919822010431'],
  ['(020) 2729 4410', '02027294410'],
  ['+91 (0)20 2729 4410', '+912027294410'],
])('Call dials %s as %s', (written, dialled) => {
  expect(diallable(written)).toBe(dialled);
});
