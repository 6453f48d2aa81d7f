import { hash } from 'node:crypto';

export type Dice = ReturnType<typeof diceFor>;

/** The same seed always gives the same throws. */
export function diceFor(seed: string) {
  let throws = 0;
  const fraction = () => hash('md5', `${seed} ${throws++}`, 'buffer').readUInt32BE() / 2 ** 32;
  const below = (limit: number) => Math.floor(fraction() * limit);

  return {
    below,
    chance: (probability: number) => fraction() < probability,
    pick: <Item>(items: readonly Item[]) => items[below(items.length)],
  };
}
