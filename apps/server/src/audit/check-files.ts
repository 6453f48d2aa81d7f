import { createHash } from 'node:crypto';
import { pipeline } from 'node:stream/promises';
import type { ComplaintFile } from '@fsc/domain/complaints/document';
import { errorCodeOf } from '../media/error-code';
import type { MediaStore } from '../media/store';

interface StoredFile {
  noun: string;
  key: string;
  sha256: string;
}

/** The files that the server says it has. Evidence that is still on its way is not among them. */
export function storedFilesOf({ evidence, signOffs }: ComplaintFile): StoredFile[] {
  return [
    ...evidence
      .filter(({ uploadState }) => uploadState === 'done')
      .map(({ kind, objectKey, sha256 }) => ({ noun: kind, key: objectKey, sha256 })),
    ...signOffs.map(({ signatureKey, sha256 }) => ({
      noun: 'signature',
      key: signatureKey,
      sha256,
    })),
  ];
}

async function faultIn(media: MediaStore, { key, sha256 }: StoredFile): Promise<string | null> {
  const hash = createHash('sha256');
  try {
    await pipeline(media.read(key), hash);
    return hash.digest('hex') === sha256 ? null : 'was altered';
  } catch (error) {
    return errorCodeOf(error) === 'ENOENT' ? 'is missing' : `cannot be read (${String(error)})`;
  }
}

export async function fileFaults(media: MediaStore, files: StoredFile[]): Promise<string[]> {
  const faults: string[] = [];
  for (const file of files) {
    const fault = await faultIn(media, file);
    if (fault) faults.push(`${file.noun} ${file.key} ${fault}`);
  }
  return faults;
}
