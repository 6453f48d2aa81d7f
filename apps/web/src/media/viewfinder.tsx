import type { CameraStatus, ViewfinderProps } from '@fsc/screens/device/media';
import { invariant, noop } from 'es-toolkit';
import { useImperativeHandle, useLayoutEffect, useRef, type ReactNode } from 'react';
import { fileOf, jpegOf } from './files';
import { record, stopTracks } from './record';

function openCamera(mode: ViewfinderProps['mode']): Promise<MediaStream> {
  const video = { facingMode: 'environment', width: { ideal: mode === 'photo' ? 2560 : 1280 } };
  const open = (audio: boolean): Promise<MediaStream> =>
    navigator.mediaDevices.getUserMedia({ video, audio });
  return mode === 'video' ? open(true).catch(() => open(false)) : open(false);
}

export function statusAfter(error: unknown): CameraStatus {
  return error instanceof Error && error.name === 'NotAllowedError' ? 'denied' : 'unavailable';
}

export function Viewfinder({ ref, mode, onStatus }: ViewfinderProps): ReactNode {
  const preview = useRef<HTMLVideoElement>(null);
  const lastClosed = useRef(Promise.resolve());

  // A layout effect, so that the capture button is disabled in the same frame as the mode change.
  useLayoutEffect(() => {
    const video = preview.current;
    if (!video) return;
    let isCurrent = true;
    // A camera that is still open for photos would record its video at their size.
    const opening = lastClosed.current.then(() => openCamera(mode));
    onStatus('starting');
    opening.then(
      (stream) => {
        if (isCurrent) video.srcObject = stream;
      },
      (error) => isCurrent && onStatus(statusAfter(error)),
    );
    return () => {
      isCurrent = false;
      video.srcObject = null;
      lastClosed.current = opening.then(stopTracks, noop);
    };
  }, [mode, onStatus]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const video = preview.current;
      invariant(video, 'The camera is closed');
      return { file: fileOf(await jpegOf(video, video.videoWidth, video.videoHeight)) };
    },
    async record(stop) {
      const stream = preview.current?.srcObject;
      invariant(stream instanceof MediaStream, 'The camera is closed');
      return record(stream, stop);
    },
  }));

  return (
    <video
      ref={preview}
      aria-label="Camera preview"
      autoPlay
      muted
      playsInline
      onPlaying={() => onStatus('ready')}
      onEnded={() => onStatus('unavailable')}
      style={{ width: '100%', height: '100%' }}
    />
  );
}
