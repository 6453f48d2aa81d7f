import { setTimeout as delay } from 'node:timers/promises';

const GATHER_MS = 15;

interface Batcher<Item> {
  add: (items: Item[]) => void;
  /** Resolves once everything added so far has been handled. */
  drained: () => Promise<void>;
}

interface Handlers<Item> {
  handle: (batch: Item[]) => Promise<void>;
  onError: (error: unknown) => void;
}

/** Gathers items for a moment and handles them in order, one batch at a time. */
export function createBatcher<Item>({ handle, onError }: Handlers<Item>): Batcher<Item> {
  const waiting: Item[] = [];
  let running: Promise<void> | undefined;

  async function run(): Promise<void> {
    do {
      await delay(GATHER_MS);
      await handle(waiting.splice(0)).catch(onError);
    } while (waiting.length > 0);
    running = undefined;
  }

  return {
    add(items) {
      waiting.push(...items);
      if (waiting.length > 0) running ??= run();
    },
    drained: async () => running,
  };
}
