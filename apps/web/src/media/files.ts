import type { DeviceFile, Files } from '@fsc/client/media/files';
import { hex } from '@scure/base';
import { noop } from 'es-toolkit';
import { createStore, del, get, keys, set } from 'idb-keyval';

const blobs = createStore('field-service-files', 'files');

export function jpegOf(source: CanvasImageSource, width: number, height: number): Promise<Blob> {
  const canvas = new OffscreenCanvas(Math.ceil(width), Math.ceil(height));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('This browser gave no canvas to draw on');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
}

export function fileOf(blob: Blob): DeviceFile {
  return {
    size: blob.size,
    read: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    sha256: async () =>
      hex.encode(new Uint8Array(await crypto.subtle.digest('SHA-256', await blob.arrayBuffer()))),
    async shrink(longestSide) {
      const image = await createImageBitmap(blob);
      const scale = Math.min(1, longestSide / Math.max(image.width, image.height));
      const small = await jpegOf(image, image.width * scale, image.height * scale);
      image.close();
      return new Uint8Array(await small.arrayBuffer());
    },
    address() {
      const uri = URL.createObjectURL(blob);
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
    async keepAs(path) {
      await set(path, blob, blobs);
      // Asks the browser not to clear this site's storage when the disk runs low.
      navigator.storage.persist().catch(noop);
    },
  };
}

export const files: Files = {
  async open(path) {
    const blob = await get<Blob>(path, blobs);
    return blob && fileOf(blob);
  },
  write: (path, bytes) => set(path, new Blob([bytes.slice()]), blobs),
  list: async (folder) => (await keys<string>(blobs)).filter((key) => key.startsWith(`${folder}/`)),
  remove: (path) => del(path, blobs),
};
