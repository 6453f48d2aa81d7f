import type { Files } from './media/files';

/** The part of async-storage that the client uses. `setMany` is atomic. */
export interface Storage {
  /** Given a prefix, it may leave out the keys that do not begin with it. */
  getAllKeys: (prefix?: string) => Promise<string[]>;
  getMany: (keys: string[]) => Promise<Record<string, string | null>>;
  setMany: (entries: Record<string, string>) => Promise<void>;
  removeMany: (keys: string[]) => Promise<void>;
}

/** Where the tokens are kept. */
export interface Secrets {
  /** True in a browser, where the server keeps the refresh token in an HttpOnly cookie. */
  useCookie: boolean;
  read: () => Promise<string | null>;
  write: (value: string) => Promise<void>;
  clear: () => Promise<void>;
}

export interface ShelfNews {
  shelf: string;
  revision: number;
  keys: string[];
}

/** Lets several browser tabs share one storage. A phone uses `singleTab`. */
export interface Tabs {
  /** Runs `work` while no other holder of this name does, in any tab. */
  exclusive: <Result>(name: string, work: () => Promise<Result>) => Promise<Result>;
  announce: (news: ShelfNews) => void;
  listen: (listener: (news: ShelfNews) => void) => () => void;
}

export interface NetworkState {
  connected: boolean;
  /** Mobile data, as opposed to Wi-Fi or a cable. */
  metered: boolean;
}

export interface Network {
  /** Calls back soon after it starts, on each change, and when the app returns to the foreground. */
  watch: (listener: (state: NetworkState) => void) => () => void;
}

/** The part of a WebSocket that browsers, React Native and `ws` share. */
export interface Socket {
  send(text: string): void;
  close(): void;
  addEventListener(type: 'open' | 'error', listener: () => void): void;
  addEventListener(type: 'close', listener: (event: { code?: number }) => void): void;
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
}

/** All that the client needs from the place where it runs. */
export interface Platform {
  /** With no trailing slash. */
  serverUrl: string;
  fetch: (url: string, init: RequestInit) => Promise<Response>;
  openSocket: (url: string) => Socket;
  storage: Storage;
  files: Files;
  secrets: Secrets;
  tabs: Tabs;
  network: Network;
  newId: () => string;
  /** The device's own clock, in epoch milliseconds. It may be wrong. */
  now: () => number;
}
