/** A file on the device. */
export interface DeviceFile {
  size: number;
  /** Reads only the bytes asked for, so a video is never in memory whole. */
  read: (offset: number, length: number) => Promise<Uint8Array<ArrayBuffer>>;
  /** In lower-case hex. */
  sha256: () => Promise<string>;
  /** An upright JPEG. It rejects when the device cannot decode the file. */
  shrink: (longestSide: number) => Promise<Uint8Array>;
  /** An address for the device's own player, good until it is released. */
  address: () => Address;
  /** Moves a temporary capture among the app's own files, where the system will not clear it. */
  keepAs: (path: string) => Promise<void>;
}

export interface Address {
  uri: string;
  release?: () => void;
}

/** The app's own files. Paths are relative, because iOS renames the app's folder on each update. */
export interface Files {
  open: (path: string) => Promise<DeviceFile | undefined>;
  /** The file appears whole or not at all. */
  write: (path: string, bytes: Uint8Array) => Promise<void>;
  /** The paths of the files in a folder. */
  list: (folder: string) => Promise<string[]>;
  remove: (path: string) => Promise<void>;
}

/** What a camera or a gallery gives. */
export interface Capture {
  file: DeviceFile;
  durationSeconds?: number;
}

export async function removeAllBut(files: Files, folder: string, kept: string[]): Promise<void> {
  const keep = new Set(kept);
  for (const path of await files.list(folder)) {
    if (!keep.has(path)) await files.remove(path);
  }
}
