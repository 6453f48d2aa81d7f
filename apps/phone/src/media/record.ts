import { evidenceLimits } from '@fsc/domain/evidence/limits';
import type { CameraVideoOutput } from 'react-native-vision-camera';

interface Recorded {
  filePath: string;
  durationSeconds: number;
}

/** The recorder ends a clip by itself at either limit. */
export async function record(
  output: Pick<CameraVideoOutput, 'createRecorder'>,
  stop: AbortSignal,
): Promise<Recorded> {
  const { videoSeconds: maxDuration, videoBytes: maxFileSize } = evidenceLimits;
  const recorder = await output.createRecorder({ maxDuration, maxFileSize });
  let startedAt = performance.now();

  const filePath = await new Promise<string>((resolve, reject) => {
    function end(): void {
      if (recorder.isRecording) recorder.stopRecording().catch(reject);
    }

    recorder.startRecording(resolve, reject).then(() => {
      startedAt = performance.now();
      if (stop.aborted) end();
      else stop.addEventListener('abort', end);
    }, reject);
  });

  // The recorder's own count is back at 0 by now, and this one includes writing the file out.
  const seconds = (performance.now() - startedAt) / 1000;
  return { filePath, durationSeconds: Math.min(seconds, maxDuration) };
}
