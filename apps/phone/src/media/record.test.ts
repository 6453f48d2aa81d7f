import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { record } from './record';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** As vision-camera documents it. This one takes 2 s to write its file after reaching a limit. */
const output = {
  async createRecorder({ maxDuration }) {
    let finish;
    const recorder = {
      isRecording: false,
      async startRecording(onFinished) {
        recorder.isRecording = true;
        finish = () => onFinished('/tmp/clip.mp4');
        setTimeout(() => (recorder.isRecording = false), maxDuration * 1000);
        setTimeout(finish, (maxDuration + 2) * 1000);
      },
      async stopRecording() {
        if (!recorder.isRecording) throw new Error('The recording is already stopped');
        finish();
      },
    };
    return recorder;
  },
};

test.each([
  ['after 7 s', 7, 7],
  ['while a full clip is being written', 61, 60],
  ['never', 600, 60],
])('a clip is kept when Stop is tapped %s', async (_when, stopAfter, durationSeconds) => {
  const stop = new AbortController();
  const clip = record(output, stop.signal);
  setTimeout(() => stop.abort(), stopAfter * 1000);
  await vi.runAllTimersAsync();
  expect(await clip).toEqual({ filePath: '/tmp/clip.mp4', durationSeconds });
});

test('Stop works before the recorder has started', async () => {
  expect(await record(output, AbortSignal.abort())).toMatchObject({ durationSeconds: 0 });
});
