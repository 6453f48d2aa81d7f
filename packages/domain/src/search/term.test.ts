import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fold } from './fold';
import { matchesTerm, termOf } from './term';

function finds(query: string, { name = 'Sunita R. Joshi', phone = '98220 10431' } = {}) {
  const unit = { serialNo: 'INV-20931', formerSerials: ['PNL-5540-0187'] };
  return matchesTerm({ ticketNo: 'SC-100009', customer: { name, phone }, unit }, termOf(query));
}

test.each([
  ['ÉLODIE', 'elodie'],
  ['Łukasz Straße', 'lukasz STRASSE'],
  ['Işık', 'ISIK'],
  ['ΟΔΟΣ', 'οδοσ'],
  ['ज़ोया', 'जोया'],
  ['९८२२', '٩٨٢٢'],
  ['ＩＮＶ–２０９', 'inv 209'],
])('%s and %s are the same to search', (one, other) => {
  expect(fold(one)).toBe(fold(other));
});

test('a vowel sign is part of the spelling', () => {
  expect(fold('काले')).not.toBe(fold('कोल'));
});

test.each(['nit', 'joshi sunita', 'sunita joshi', 'inv20931', '0187', 'sc 1000'])(
  'finds "%s"',
  (query) => {
    expect(finds(query)).toBe(true);
  },
);

test.each(['%', 'j_shi', 'joshi patil', '931 209', '31982', '0220', '99220 10431'])(
  'does not find "%s"',
  (query) => {
    expect(finds(query)).toBe(false);
  },
);

test.each([
  [['98220 10431', '098220-10431', '+91 98220 10431', '919822010431', '0091 9822010431']],
  [['020 7946 0018', '+44 20 7946 0018', '+44 (0)20 7946 0018']],
  [['0712 345678', '+254 712 345678', '254712345678']],
  [['(415) 555-0132', '+1 415 555 0132', '1-415-555-0132']],
])('each of %j finds the others', (forms) => {
  for (const phone of forms) {
    expect(forms.filter((query) => !finds(query, { phone }))).toEqual([]);
  }
});

test('whatever is typed, a term holds nothing that a pattern could read as syntax', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (query) => {
      expect(termOf(query).words.join('')).toMatch(/^[\p{L}\p{M}\p{N}]*$/u);
    }),
    { seed: 1, numRuns: 500 },
  );
});
