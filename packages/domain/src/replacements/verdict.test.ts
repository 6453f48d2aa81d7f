import { expect, test } from 'vitest';
import { isUnderWarranty } from '../units/warranty';
import { lapsedWhileWaiting } from './verdict';

const ZONE = 'Asia/Kolkata';
const warrantyEnd = '2027-03-31';
const LAST_EVENING = '2027-03-31T23:50+05:30';
const NEXT_MORNING = '2027-04-01T00:10+05:30';

test.each([
  [LAST_EVENING, LAST_EVENING, { underWarranty: true, hasLapsed: false }],
  [LAST_EVENING, NEXT_MORNING, { underWarranty: false, hasLapsed: true }],
  [NEXT_MORNING, NEXT_MORNING, { underWarranty: false, hasLapsed: false }],
])('reported at %s and swapped at %s is %o', (createdAt, swappedAt, verdict) => {
  const underWarranty = isUnderWarranty({ warrantyEnd }, swappedAt, ZONE);
  const hasLapsed = lapsedWhileWaiting({ createdAt }, { underWarranty, warrantyEnd }, ZONE);
  expect({ underWarranty, hasLapsed }).toEqual(verdict);
});
