import { createReadStream } from 'node:fs';
import { mkdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pictureSizes, type PictureSize } from '@fsc/domain/evidence/transfer';
import { noop } from 'es-toolkit';
import sharp from 'sharp';
import writeFileAtomic from 'write-file-atomic';

/** Files by key, such as `signatures/{complaintId}/{signOffId}.png`. Keys hold only checked ids. */
export interface MediaStore {
  pathOf: (key: string) => string;
  /** Resolves once the whole file is on disk. */
  write: (key: string, bytes: Uint8Array) => Promise<void>;
  read: (key: string) => Readable;
  /** An upright JPEG of a stored image. There is none of one that cannot be decoded, such as HEIC. */
  picture: (key: string, size: PictureSize) => Promise<Buffer | undefined>;
  /** Removes a file with its pictures, or a whole folder. */
  remove: (key: string) => Promise<void>;
}

function shrink(file: string, longestSide: number): Promise<Buffer> {
  // Phones write slightly malformed JPEGs that every viewer shows.
  return sharp(file, { autoOrient: true, failOn: 'none' })
    .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}

export function createMediaStore(root: string): MediaStore {
  const pathOf = (key: string): string => path.resolve(root, key);

  async function write(key: string, bytes: Uint8Array): Promise<void> {
    await mkdir(path.dirname(pathOf(key)), { recursive: true });
    await writeFileAtomic(pathOf(key), Buffer.from(bytes));
  }

  return {
    pathOf,
    write,
    read: (key) => createReadStream(pathOf(key)),
    async picture(key, size) {
      const copyKey = `copies/${key}/${size}.jpg`;
      const kept = await readFile(pathOf(copyKey)).catch(() => undefined);
      if (kept) return kept;

      const made = await shrink(pathOf(key), pictureSizes[size]).catch(() => undefined);
      // A full disk must not stop anyone from looking. The copy is made again next time.
      if (made) await write(copyKey, made).catch(noop);
      return made;
    },
    async remove(key) {
      for (const each of [key, `copies/${key}`]) {
        await rm(pathOf(each), { recursive: true, force: true, maxRetries: 3 });
      }
    },
  };
}
