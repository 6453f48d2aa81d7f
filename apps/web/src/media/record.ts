import type { Capture } from '@fsc/client/media/files';
import { evidenceLimits } from '@fsc/domain/evidence/limits';
import { VIDEO_BITS_PER_SECOND } from '@fsc/screens/device/media';
import { fileOf } from './files';

/** H.264 in MP4 plays on every phone. Browsers that cannot record it make WebM. */
const FORMATS = ['video/mp4;codecs=avc1,mp4a.40.2', 'video/webm', 'video/mp4'];

export function record(stream: MediaStream, stop: AbortSignal): Promise<Capture> {
  return new Promise((resolve, reject) => {
    const mimeType = FORMATS.find((format) => MediaRecorder.isTypeSupported(format));
    const recorder = new MediaRecorder(stream, {
      mimeType,
      videoBitsPerSecond: VIDEO_BITS_PER_SECOND,
    });
    const startedAt = performance.now();
    const limit = AbortSignal.timeout(evidenceLimits.videoSeconds * 1000);

    for (const signal of [stop, limit]) signal.addEventListener('abort', () => recorder.stop());
    recorder.addEventListener('error', reject);
    recorder.addEventListener('dataavailable', ({ data }) => {
      const seconds = (performance.now() - startedAt) / 1000;
      resolve({
        file: fileOf(data),
        durationSeconds: Math.min(seconds, evidenceLimits.videoSeconds),
      });
    });
    recorder.start();
  });
}
