import type { Capture } from '@fsc/client/media/files';
import { fileOf } from './files';

/** Nothing for a photo, or for a video that this browser cannot read. The server checks again. */
function secondsOf(file: File): Promise<number | undefined> {
  const video = document.createElement('video');
  video.preload = 'metadata';
  video.src = URL.createObjectURL(file);

  return new Promise((resolve) => {
    function answer(): void {
      URL.revokeObjectURL(video.src);
      resolve(Number.isFinite(video.duration) ? video.duration : undefined);
    }
    video.addEventListener('loadedmetadata', answer);
    video.addEventListener('error', answer);
  });
}

export async function pickFromGallery(): Promise<Capture[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', multiple: true, accept: 'image/*,video/*,.heic,.mov' });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });

  return Promise.all(
    Array.from(input.files ?? [], async (file) => ({
      file: fileOf(file),
      durationSeconds: await secondsOf(file),
    })),
  );
}
