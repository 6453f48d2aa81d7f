import type { Capture } from '@fsc/client/media/files';
import { evidenceLimits } from '@fsc/domain/evidence/limits';
import { VIDEO_BITS_PER_SECOND } from '@fsc/screens/device/media';
import { fileOf } from './files';

/** H.264 in MP4 plays on every phone. Browsers that cannot record it make WebM. */
const FORMATS = ['video/mp4;codecs=avc1,mp4a.40.2', 'video/webm', 'video/mp4'];

export function stopTracks(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

function recordUntil(stream: MediaStream, stop: AbortSignal): Promise<Blob> {
  return new Promise((resolve, reject) => {
    const mimeType = FORMATS.find((format) => MediaRecorder.isTypeSupported(format));
    const recorder = new MediaRecorder(stream, {
      mimeType,
      videoBitsPerSecond: VIDEO_BITS_PER_SECOND,
    });

    // Stopping before the first frame is encoded would leave a file that is no video.
    recorder.addEventListener('start', () => {
      if (stop.aborted) recorder.stop();
      else stop.addEventListener('abort', () => recorder.stop());
    });
    recorder.addEventListener('dataavailable', ({ data }) => resolve(data));
    recorder.addEventListener('error', reject);
    recorder.start();
  });
}

/** Records from its own copy of the stream, so closing the viewfinder cannot cut the clip short. */
export async function record(preview: MediaStream, stop: AbortSignal): Promise<Capture> {
  const { videoSeconds } = evidenceLimits;
  const stream = preview.clone();
  const startedAt = performance.now();
  const stopOrLimit = AbortSignal.any([stop, AbortSignal.timeout(videoSeconds * 1000)]);

  const blob = await recordUntil(stream, stopOrLimit).finally(() => stopTracks(stream));
  const seconds = (performance.now() - startedAt) / 1000;
  return { file: fileOf(blob), durationSeconds: Math.min(seconds, videoSeconds) };
}
