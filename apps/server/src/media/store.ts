import { createReadStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import writeFileAtomic from 'write-file-atomic';

/** Files by key, such as `signatures/{complaintId}/{signOffId}.png`. Keys hold only checked ids. */
export interface MediaStore {
  /** Resolves once the whole file is on disk. */
  write: (key: string, bytes: Uint8Array) => Promise<void>;
  read: (key: string) => Readable;
}

export function createMediaStore(root: string): MediaStore {
  return {
    async write(key, bytes) {
      const file = path.join(root, key);
      await mkdir(path.dirname(file), { recursive: true });
      await writeFileAtomic(file, Buffer.from(bytes));
    },
    read: (key) => createReadStream(path.join(root, key)),
  };
}
