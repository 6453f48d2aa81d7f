import fc from 'fast-check';
import Joi from 'joi';
import { describe, expect, test } from 'vitest';
import { description } from '../complaints/fields';
import { isSamePhone, phone } from '../customers/phone';
import { serial } from '../units/serial';
import { day, decimal, instant, optional, text, wholeNumber } from './fields';
import { validate } from './validate';

/** The saved value, or the sentence shown beside the field. */
function read(schema, typed) {
  const { value, refusal } = validate(Joi.object({ field: schema }), { field: typed });
  return refusal ? refusal.fields.field : value.field;
}

describe('a serial', () => {
  test.each([' inv-20931 ', 'INV–20931', 'inv-२०९३१', '\u200eINV-20931', 'ＩＮＶ-20931'])(
    '%s is saved as INV-20931',
    (typed) => expect(read(serial, typed)).toBe('INV-20931'),
  );

  test.each(['AB-12', 'A'.repeat(31), 'INV 20931', 'INV_20931', 'straße-1', '', 123_456])(
    '%s is refused',
    (typed) => expect(read(serial, typed)).toBe('Serial must be 6–30 letters, digits or hyphens'),
  );
});

describe('a phone number', () => {
  test.each(['1234567', '+91 (982) 201-0431', '(+91) 98220 10431', '123456789012345'])(
    '%s is kept as typed',
    (typed) => expect(read(phone, typed)).toBe(typed),
  );

  test.each(['123456', '1234567890123456', '12-34-56', '98220 1043x', '9.8E+11'])(
    '%s is refused',
    (typed) => expect(read(phone, typed)).toBe('Phone must be 7–15 digits'),
  );

  test('is the same with or without its country code and leading zero', () => {
    expect(isSamePhone('+91 98220 10431', '098220-10431')).toBe(true);
    expect(isSamePhone('0091 98220 10431', '9822010431')).toBe(true);
    expect(isSamePhone('+91 98220 10431', '98220 10432')).toBe(false);
    expect(isSamePhone('+91 98220 10431', '2010431')).toBe(false);
  });
});

describe('a measured value', () => {
  const value = optional(decimal('Not a number'));

  test.each([
    ['48,6', 48.6],
    ['48.6', 48.6],
    ['0', 0],
    ['0,125', 0.125],
    ['−12', -12],
    ['४८.६', 48.6],
    [' ', null],
    ['48 V', 'Not a number'],
    ['1,2,3', 'Not a number'],
    ['1,250', 'The comma is ambiguous: type 1250 or 1.250'],
  ])('%s gives %s', (typed, expected) => expect(read(value, typed)).toBe(expected));

  test('reads the same with a comma as with a point', () => {
    fc.assert(
      fc.property(fc.integer({ min: -99_999, max: 99_999 }), (hundredths) => {
        const typed = (hundredths / 100).toFixed(2);
        expect(read(value, typed.replace('.', ','))).toBe(hundredths / 100);
      }),
      { seed: 1 },
    );
  });
});

describe('text', () => {
  const tooShortOrLong = 'Description must be 10–2,000 characters';

  test('is counted in characters, after trimming', () => {
    expect(read(description, '  123456789  ')).toBe(tooShortOrLong);
    expect(read(description, '🔥'.repeat(5))).toBe(tooShortOrLong);
    expect(read(description, 'x'.repeat(2001))).toBe(tooShortOrLong);
    expect(read(description, ` ${'🔥'.repeat(2000)} `)).toBe('🔥'.repeat(2000));
  });

  test('never keeps what PostgreSQL cannot store', () => {
    const codeUnit = fc.constantFrom('a', '\0', '\ud83d', '\udd25', ' ', 'क');
    fc.assert(
      fc.property(fc.string({ unit: codeUnit }), (typed) => {
        const saved = read(text('Text', 100), typed);
        expect(saved.isWellFormed() && !saved.includes('\0')).toBe(true);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

test.each([0, 100, 1.5, 'two'])('a quantity of %s is refused', (typed) => {
  expect(read(wholeNumber('Quantity', 1, 99), typed)).toBe('Quantity must be 1–99');
});

test.each(['2025-02-29', '2025-13-01', '31/03/2025', '0025-03-31'])('%s is no date', (typed) => {
  expect(read(day('Install date'), typed)).toBe('Install date must be a real date');
});

test('a time needs its zone, and is saved in UTC', () => {
  expect(read(instant('Time'), '2027-03-31T23:50+05:30')).toBe('2027-03-31T18:20:00.000Z');
  expect(read(instant('Time'), '2027-03-31T23:50')).toBe('Time must be a date and time');
});
