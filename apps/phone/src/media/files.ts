import type { DeviceFile, Files } from '@fsc/client/media/files';
import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** `File.slice` would load the whole file first. A handle reads only what is asked for. */
async function readPiece(
  file: File,
  offset: number,
  length: number,
): ReturnType<DeviceFile['read']> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return await handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** The bounds apply while decoding, so the full-sized image is never in memory. */
async function shrink(file: File, side: number): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(file.uri, { maxWidth: side, maxHeight: side });
  const image = await context.renderAsync().finally(() => context.release());
  const saved = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: 0.8 })
    .finally(() => image.release());

  const copy = new File(saved.uri);
  return copy.bytes().finally(() => copy.delete());
}

async function keepAs(file: File, path: string): Promise<void> {
  const kept = new File(Paths.document, path);
  kept.parentDirectory.create({ intermediates: true, idempotent: true });
  await file.move(kept, { overwrite: true });
}

export function deviceFile(file: File): DeviceFile {
  return {
    size: file.size,
    read: (offset, length) => readPiece(file, offset, length),
    sha256: () => file.digest('SHA-256'),
    shrink: (longestSide) => shrink(file, longestSide),
    address: () => ({ uri: file.uri }),
    keepAs: (path) => keepAs(file, path),
  };
}

export const files: Files = {
  async open(path) {
    const file = new File(Paths.document, path);
    return file.exists ? deviceFile(file) : undefined;
  },
  async write(path, bytes) {
    const draft = new File(Paths.cache, randomUUID());
    draft.create();
    await draft.write(bytes);
    await keepAs(draft, path);
  },
  async list(folder) {
    const directory = new Directory(Paths.document, folder);
    return directory.exists ? directory.list().map(({ name }) => `${folder}/${name}`) : [];
  },
  async remove(path) {
    const file = new File(Paths.document, path);
    if (file.exists) file.delete();
  },
};
