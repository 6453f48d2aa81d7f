import { Mutex } from 'async-mutex';
import { noop } from 'es-toolkit';
import type { Tabs } from '../platform';

/** For a platform where one process has the storage to itself. */
export function singleTab(): Tabs {
  const locks = new Map<string, Mutex>();
  return {
    exclusive(name, work) {
      const lock = locks.get(name) ?? new Mutex();
      locks.set(name, lock);
      return lock.runExclusive(work);
    },
    announce: noop,
    listen: () => noop,
  };
}
