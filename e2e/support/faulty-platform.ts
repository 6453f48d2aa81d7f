import { memoryStorage, standInPlatform } from '@fsc/dev/stand-ins/platform';

type Fault = (send: () => Promise<Response>, body: string) => Promise<Response>;

/** A phone whose calls to a path can be tampered with, and whose stored values are in view. */
export function faultyPlatform(serverUrl: string) {
  const platform = standInPlatform(serverUrl);
  const faults = new Map<string, Fault>();
  const disk = new Map<string, string>();

  return {
    ...platform,
    faults,
    disk,
    storage: memoryStorage(disk),
    fetch(url, init) {
      const send = () => platform.fetch(url, init);
      return faults.get(new URL(url).pathname)?.(send, init.body) ?? send();
    },
  };
}

export const loseReply: Fault = async (send) => {
  await (await send()).text();
  throw new TypeError('The reply was lost');
};

export function answerWith(status: number, type: string, body: string): Fault {
  return async () => new Response(body, { status, headers: { 'content-type': type } });
}
