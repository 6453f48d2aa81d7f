import { createReadStream } from 'node:fs';
import { mkdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pictureSizes, type PictureSize } from '@fsc/domain/evidence/transfer';
import { noop } from 'es-toolkit';
import writeFileAtomic from 'write-file-atomic';
import { shrink } from './shrink';

/** Files by key, such as `signatures/{complaintId}/{signOffId}.png`. Keys hold only checked ids. */
export interface MediaStore {
  pathOf: (key: string) => string;
  /** Resolves once the whole file is on disk. */
  write: (key: string, bytes: Uint8Array) => Promise<void>;
  read: (key: string) => Readable;
  /** An upright JPEG of a stored image. There is none of one that cannot be decoded. */
  picture: (key: string, size: PictureSize) => Promise<Buffer | undefined>;
  /** Removes a file with its pictures, or a whole folder. */
  remove: (key: string) => Promise<void>;
}

export function createMediaStore(root: string): MediaStore {
  const pathOf = (key: string): string => path.resolve(root, key);
  const bytesAt = (key: string): Promise<Buffer | undefined> =>
    readFile(pathOf(key)).catch(() => undefined);

  async function write(key: string, bytes: Uint8Array): Promise<void> {
    await mkdir(path.dirname(pathOf(key)), { recursive: true });
    await writeFileAtomic(pathOf(key), Buffer.from(bytes));
  }

  async function picture(key: string, size: PictureSize): Promise<Buffer | undefined> {
    const copyKey = `copies/${key}/${size}.jpg`;
    const kept = await bytesAt(copyKey);
    if (kept) return kept;

    // A thumbnail is made from the larger copy, so that an original is decoded only once.
    const source = await (size === 'thumbnail' ? picture(key, 'report') : bytesAt(key));
    const made = source && (await shrink(source, pictureSizes[size]).catch(() => undefined));
    // A full disk must not stop anyone from looking. The copy is made again next time.
    if (made) await write(copyKey, made).catch(noop);
    return made;
  }

  return {
    pathOf,
    write,
    read: (key) => createReadStream(pathOf(key)),
    picture,
    async remove(key) {
      for (const each of [key, `copies/${key}`]) {
        await rm(pathOf(each), { recursive: true, force: true, maxRetries: 3 });
      }
    },
  };
}
