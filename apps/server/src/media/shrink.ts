import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { realTypeOf } from '@fsc/domain/evidence/real-type';
import { limitAsync } from 'es-toolkit';
import sharp, { type Sharp } from 'sharp';

const DECODE_WITHIN_MS = 45_000;

/** sharp ships no HEIC decoder. This one takes seconds, so it gets a thread, one photo at a time. */
const decodeHeic = limitAsync(async (workerData: Buffer): Promise<Sharp> => {
  const entry = new URL('heic-worker.js', import.meta.url);
  // `stdout` keeps the decoder's own messages out of the server's log.
  const worker = new Worker(entry, { workerData, execArgv: [], stdout: true });
  try {
    const signal = AbortSignal.timeout(DECODE_WITHIN_MS);
    const [{ data, width, height }] = await once(worker, 'message', { signal });
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    await worker.terminate();
  }
}, 1);

/** An upright JPEG with no metadata. It rejects when the image cannot be decoded. */
export async function shrink(bytes: Buffer, longestSide: number): Promise<Buffer> {
  // Phones write slightly malformed JPEGs that every viewer shows.
  const options = { autoOrient: true, failOn: 'none' } as const;
  const image =
    realTypeOf(bytes) === 'image/heic' ? await decodeHeic(bytes) : sharp(bytes, options);
  return image
    .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}
