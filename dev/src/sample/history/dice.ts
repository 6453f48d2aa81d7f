import { hash } from 'node:crypto';
import { invariant } from 'es-toolkit';

/** A number from 0 up to 1. The same words always roll the same, so every sample is alike. */
export function roll(...words: (string | number)[]): number {
  return hash('sha256', words.join(' '), 'buffer').readUInt32BE() / 2 ** 32;
}

export function choose<Item>(chance: number, items: readonly Item[]): Item {
  const item = items[Math.floor(chance * items.length)];
  invariant(item !== undefined, 'There is nothing to pick from');
  return item;
}
