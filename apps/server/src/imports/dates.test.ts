import { expect, test } from 'vitest';
import { AMBIGUOUS, dateReader } from './dates';

function read(column: string[], order?: 'dmy' | 'mdy' | 'ymd') {
  return column.map(dateReader(column, 'Asia/Kolkata', order));
}

test.for([
  '2024-03-25',
  '2024/3/25',
  '20240325',
  '25/03/2024',
  '3/25/2024',
  '25.03.24',
  '25-Mar-24',
  '25 March 2024',
  '25th MARCH, 2024',
  'Mar 25, 2024',
  'Monday, March 25, 2024',
  '25MAR2024',
  '45376',
  '45376.75',
  '२५/०३/२०२४',
  '2024-03-25 00:00:00',
  '25/03/2024 4:30 PM',
  '2024-03-24T18:30:00.000Z',
])('%s is 25 March 2024', (cell) => {
  expect(read([cell])).toEqual(['2024-03-25']);
});

test.for([
  '31/02/2024',
  '2023-02-29',
  '13/13/2024',
  'March 2024',
  'Mar-24',
  '2024',
  '2024-03',
  '1/2',
  '202403',
  'soon',
])('%s is no date', (cell) => {
  expect(read([cell])).toEqual([undefined]);
});

test("a column's own values settle its order", () => {
  expect(read(['01/02/2024', '25/02/2024'])).toEqual(['2024-02-01', '2024-02-25']);
  expect(read(['01/02/2024', '02/25/2024'])).toEqual(['2024-01-02', '2024-02-25']);
});

test('the order is never guessed', () => {
  expect(read(['01/02/2024', '03/03/2024', '01/02/24'])).toEqual([
    AMBIGUOUS,
    '2024-03-03',
    AMBIGUOUS,
  ]);
  expect(read(['25/02/2024', '02/25/2024'])).toEqual([AMBIGUOUS, AMBIGUOUS]);
});

test('a given order is followed, and a date that breaks it is no date', () => {
  expect(read(['01/02/2024', '25/02/2024'], 'mdy')).toEqual(['2024-01-02', undefined]);
  expect(read(['24/02/01'], 'ymd')).toEqual(['2024-02-01']);
});
