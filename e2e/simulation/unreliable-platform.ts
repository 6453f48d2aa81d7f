import { EventEmitter } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import type { Platform } from '@fsc/client/platform';
import { singleTab } from '@fsc/client/storage/single-tab';
import { noop } from 'es-toolkit';
import type { Dice } from './dice';

/** What every device lives through. */
export interface Weather {
  dice: Dice;
  isCalm: boolean;
  faultCount: number;
  /** Repeats that may still be on their way. */
  echoes: Promise<unknown>[];
}

export function strikes(weather: Weather, probability: number) {
  const isStruck = !weather.isCalm && weather.dice.chance(probability);
  if (isStruck) weather.faultCount += 1;
  return isStruck;
}

function unreliableFetch(send: Platform['fetch'], weather: Weather): Platform['fetch'] {
  const dawdle = (longestMs: number) => delay(weather.dice.below(longestMs));

  return async (url, init) => {
    if (strikes(weather, 0.08)) {
      const echo = dawdle(150).then(() => send(url, { ...init, signal: undefined }));
      weather.echoes.push(echo.catch(noop));
    }
    if (strikes(weather, 0.05)) throw new TypeError('The request was lost');
    if (strikes(weather, 0.1)) await dawdle(20);
    const reply = await send(url, init);
    if (strikes(weather, 0.1)) await dawdle(20);
    if (strikes(weather, 0.1)) throw new TypeError('The reply was lost');
    return reply;
  };
}

function unreliableSocket(socket, weather: Weather) {
  const events = new EventEmitter();
  for (const type of ['open', 'error', 'close']) {
    socket.addEventListener(type, (event) => events.emit(type, event));
  }
  socket.addEventListener('message', (event) => {
    const deliver = () => events.emit('message', event);
    if (strikes(weather, 0.1)) weather.echoes.push(delay(weather.dice.below(150)).then(deliver));
    if (!strikes(weather, 0.1)) deliver();
  });
  return {
    send: (text) => socket.send(text),
    close: () => socket.close(),
    addEventListener: (type, listener) => events.on(type, listener),
  };
}

/** The platform for one run of the app, which can be killed just before any write to storage. */
export function unreliablePlatform(hardware: Platform, weather: Weather) {
  const life = { writesLeft: Infinity };
  const isKilled = () => life.writesLeft < 0;

  const whileAlive =
    (call, writes = 1) =>
    async (...args) => {
      life.writesLeft -= writes;
      if (isKilled()) throw new Error('The app was killed');
      return call(...args);
    };

  const { storage, files, secrets } = hardware;
  const platform: Platform = {
    ...hardware,
    tabs: singleTab(),
    fetch: whileAlive(unreliableFetch(hardware.fetch, weather), 0),
    openSocket: (url) => unreliableSocket(hardware.openSocket(url), weather),
    storage: {
      ...storage,
      setMany: whileAlive(storage.setMany),
      removeMany: whileAlive(storage.removeMany),
    },
    files: { ...files, write: whileAlive(files.write), remove: whileAlive(files.remove) },
    secrets: { ...secrets, write: whileAlive(secrets.write), clear: whileAlive(secrets.clear) },
  };
  return {
    platform,
    isKilled,
    killAfterWrites(count: number) {
      life.writesLeft = Math.min(life.writesLeft, count);
    },
  };
}
