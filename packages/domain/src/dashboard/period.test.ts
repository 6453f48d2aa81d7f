import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../time/calendar';
import { slicesOf } from './period';

test('months are calendar months, cut to the period at both ends', () => {
  expect(slicesOf({ from: '2023-12-15', to: '2024-03-20' })).toEqual([
    { from: '2023-12-15', to: '2023-12-31' },
    { from: '2024-01-01', to: '2024-01-31' },
    { from: '2024-02-01', to: '2024-02-29' },
    { from: '2024-03-01', to: '2024-03-20' },
  ]);
});

test('slices cover any period with no gap or overlap', () => {
  const covers = fc.property(fc.nat(2000), fc.nat(400), (offset, length) => {
    const from = addDays('2023-01-01', offset);
    const to = addDays(from, length);
    let next = from;
    for (const slice of slicesOf({ from, to })) {
      expect(slice.from).toBe(next);
      expect(slice.to >= slice.from).toBe(true);
      next = addDays(slice.to, 1);
    }
    expect(next).toBe(addDays(to, 1));
  });
  fc.assert(covers, { seed: 7 });
});
