import { hash } from 'node:crypto';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { isWeakSecret } from './weak-secret';

test.for([
  'a'.repeat(64),
  '0123456789abcdef'.repeat(4),
  'password'.repeat(5),
  'please-change-me-before-going-live-2027',
])('%s is weak', (secret) => {
  expect(isWeakSecret(secret)).toBe(true);
});

test('32 random hexadecimal digits are never called weak', () => {
  const secrets = range(5000).map((seed) => hash('md5', String(seed)));
  expect(secrets.filter(isWeakSecret)).toEqual([]);
});
