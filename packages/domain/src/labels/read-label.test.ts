import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readLabel } from './read-label';
import { whenSteady } from './steady';

const GS = '\u001D';
const RS = '\u001E';
const EOT = '\u0004';
const GTIN = '0109506000134352';
const NO_SERIAL = 'This barcode holds no serial';
const WRONG_FORM = 'Serial must be 6–30 letters, digits or hyphens';

test.each([
  ['plain text', 'inv-20931\r\n', 'INV-20931'],
  ['a symbology identifier', ']C0INV-20931', 'INV-20931'],
  ['a serial that starts like GS1 field 21', ']C02100457781', '2100457781'],
  [
    'a serial that starts like GS1 field 01',
    '010950600013435321AB1234',
    '010950600013435321AB1234',
  ],
  ['a serial that starts like ISO field S', 'SN-884211', 'SN-884211'],
  ['GS1 with only a serial', ']C121INV-20931', 'INV-20931'],
  ['GS1 with no marker', `${GTIN}1125012121INV-20931`, 'INV-20931'],
  ['GS1 after a batch that holds 21', `${GS}${GTIN}1021A21B${GS}21INV-20931`, 'INV-20931'],
  ['GS1 before other fields', `]d2${GTIN}21INV-20931${GS}1731063010B7`, 'INV-20931'],
  ['GS1 in brackets', '(01)09506000134352(21)INV-20931(10)B7', 'INV-20931'],
  ['ISO 15434', `[)>${RS}06${GS}1PS-5000${GS}3S1234567${GS}SINV-20931${RS}${EOT}`, 'INV-20931'],
  ['GS1 inside ISO 15434', `[)>${RS}05${GS}${GTIN}${GS}21INV-20931${RS}${EOT}`, 'INV-20931'],
])('reads the serial from %s', (_kind, scanned, serial) => {
  expect(readLabel(scanned)).toEqual({ serial });
});

test.each([
  ['a web address', ']Q1https://example.com/INV-20931', WRONG_FORM],
  ['five characters', 'AB123', WRONG_FORM],
  ['31 characters', '7'.repeat(31), WRONG_FORM],
  ['two lines', 'INV-20931\nINV-20932', WRONG_FORM],
  ['a GS1 serial with a slash', `]C1${GTIN}21AB/12345`, WRONG_FORM],
  ['GS1 with only a product number', `]C1${GTIN}`, NO_SERIAL],
  ['ISO 15434 with only a part number', `[)>${RS}06${GS}1PHX-5000${RS}${EOT}`, NO_SERIAL],
])('refuses %s', (_kind, scanned, problem) => {
  expect(readLabel(scanned)).toEqual({ problem, text: expect.not.stringMatching(/\p{Cc}|^\]/u) });
});

test('a GS1 serial is found wherever it stands among the fields', () => {
  const others = fc.shuffledSubarray(['11210121', '3102002121', '2021', `102121${GS}`]);
  const serials = fc.stringMatching(/^[A-Z0-9-]{6,20}$/);
  fc.assert(
    fc.property(others, serials, others, (before, serial, after) => {
      const scanned = `]d2${before.join('')}21${serial}${GS}${after.join('')}`;
      expect(readLabel(scanned)).toEqual({ serial });
    }),
    { seed: 21 },
  );
});

test('case 23: one misread and twenty right reads offer the right serial, once', () => {
  const offered = [];
  const read = whenSteady((text) => offered.push(text));

  for (const text of ['INV-20981', ...Array.from({ length: 20 }, () => 'INV-20931')]) read(text);

  expect(offered).toEqual(['INV-20931']);
});
