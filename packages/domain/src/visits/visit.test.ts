import { expect, test } from 'vitest';
import { commonVisitTimes } from './common-times';
import { visitArrivedFor } from './visit';

const zone = 'Asia/Kolkata';
const at = (wallTime: string) => new Date(`2027-01-${wallTime}+05:30`).toISOString();
const planned = (wallTime: string, more = {}) => ({
  technicianId: 'ravi',
  plannedAt: at(wallTime),
  checkInAt: null,
  cancelReason: null,
  ...more,
});
const arrivingFor = (...visits) => visitArrivedFor({ id: 'ravi' }, visits, at('08T09:00'), zone);
const made = planned('06T10:00', { checkInAt: at('06T10:05') });

test('an arrival starts the visit that is due, or a first visit made early', () => {
  const [today, tomorrow] = [planned('08T23:50'), planned('09T00:10')];
  expect(arrivingFor(made, tomorrow, today)).toBe(today);
  expect(arrivingFor(tomorrow)).toBe(tomorrow);
});

test("an arrival leaves a later return, a cancelled visit and a colleague's visit alone", () => {
  expect(arrivingFor(made, planned('09T00:10'))).toBeUndefined();
  expect(arrivingFor(planned('08T10:00', { cancelReason: 'Rain' }))).toBeUndefined();
  expect(arrivingFor(planned('08T10:00', { technicianId: 'imran' }))).toBeUndefined();
});

test("the quick choices are the next common times in the organisation's zone", () => {
  expect(commonVisitTimes(at('31T14:00'), zone)).toEqual([
    '2027-01-31T16:00',
    '2027-02-01T10:00',
    '2027-02-01T14:00',
    '2027-02-01T16:00',
  ]);
});
