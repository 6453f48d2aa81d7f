import { expect, test } from 'vitest';
import { newTemporaryPassword } from './temporary-password';

test('temporary passwords differ, and hold nothing that is easily misread', () => {
  const passwords = Array.from({ length: 1000 }, newTemporaryPassword);

  expect(new Set(passwords).size).toBe(1000);
  for (const password of passwords) {
    expect(password).toMatch(/^([a-z]{4}-){3}\d{4}$/);
    expect(password).not.toMatch(/[l10cq]/);
  }
});
