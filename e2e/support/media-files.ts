import { hash, randomBytes } from 'node:crypto';
import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  MovOutputFormat,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import sharp from 'sharp';

export const MEGABYTE = 1024 * 1024;

export const sha256Of = (bytes: Uint8Array) => hash('sha256', bytes);

/**
 * A JPEG that is stored on its side, as phones store them, and is 1500 by 2000 once upright.
 * Random bytes after the image give it its size and a hash of its own.
 */
export async function makePhoto(sizeBytes = 100_000) {
  const create = { width: 2000, height: 1500, channels: 3, background: 'teal' } as const;
  const image = await sharp({ create }).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  return Buffer.concat([image, randomBytes(sizeBytes - image.length)]);
}

/** The header of an iPhone's HEIC, with no picture behind it that could be decoded. */
export function makeHeic() {
  const header = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
  return Buffer.concat([header, randomBytes(5000)]);
}

/** A well-formed MP4 or MOV of a little over `sizeBytes`, whose frames are random bytes. */
export async function makeVideo({ seconds = 4, sizeBytes = 100_000, isMov = false } = {}) {
  const format = isMov ? new MovOutputFormat() : new Mp4OutputFormat();
  const output = new Output({ format, target: new BufferTarget() });
  const track = new EncodedVideoPacketSource('vp9');
  const decoderConfig = { codec: 'vp09.00.10.08', codedWidth: 1280, codedHeight: 720 };

  output.addVideoTrack(track);
  await output.start();
  for (let second = 0; second < seconds; second += 1) {
    const frame = randomBytes(Math.floor(sizeBytes / seconds));
    await track.add(new EncodedPacket(frame, 'key', second, 1), { decoderConfig });
  }
  await output.finalize();
  return Buffer.from(output.target.buffer);
}
