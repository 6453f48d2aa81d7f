import { hash } from 'node:crypto';
import type { DeviceFile, Files } from '@fsc/client/media/files';
import sharp from 'sharp';

export interface StandInFiles extends Files {
  contents: Map<string, Uint8Array>;
  /** A temporary file, as a camera or a gallery leaves one. */
  temporary: (bytes: Uint8Array) => DeviceFile;
}

export function memoryFiles(): StandInFiles {
  const contents = new Map<string, Uint8Array>();

  const files: StandInFiles = {
    contents,
    temporary: (bytes) => ({
      size: bytes.length,
      read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
      sha256: async () => hash('sha256', bytes),
      shrink: (side) =>
        sharp(bytes, { autoOrient: true })
          .resize(side, side, { fit: 'inside', withoutEnlargement: true })
          .jpeg()
          .toBuffer(),
      address: () => ({ uri: `memory:${hash('sha256', bytes)}` }),
      keepAs: (path) => files.write(path, bytes),
    }),
    async open(path) {
      const bytes = contents.get(path);
      return bytes && files.temporary(bytes);
    },
    async write(path, bytes) {
      contents.set(path, bytes);
    },
    list: async (folder) => [...contents.keys()].filter((path) => path.startsWith(`${folder}/`)),
    async remove(path) {
      contents.delete(path);
    },
  };
  return files;
}
