import type { ScannerProps } from '@fsc/screens/device/scanner';
import { delay, noop } from 'es-toolkit';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { statusAfter } from './media/viewfinder';

declare global {
  /** From the Image Capture standard, which TypeScript's DOM types cover only in part. */
  interface MediaTrackConstraintSet {
    torch?: ConstrainBoolean;
  }
}

const PAUSE_BETWEEN_FRAMES_MS = 120;
const REAR_CAMERA = { video: { facingMode: 'environment', width: 1280, height: 720 } };

export function Scanner({ torch, onTorchFound, onRead, onStatus }: ScannerProps): ReactNode {
  const videoRef = useRef<HTMLVideoElement>(null);
  const [track, setTrack] = useState<MediaStreamTrack>();

  useEffect(() => {
    const video = videoRef.current;
    let isOpen = true;

    async function scan(): Promise<void> {
      const { barcodesIn } = await import('./barcodes');
      const stream = await navigator.mediaDevices.getUserMedia(REAR_CAMERA);
      const [camera] = stream.getVideoTracks();
      try {
        if (!video || !camera) return;
        video.srcObject = stream;
        setTrack(camera);
        onTorchFound('torch' in camera.getSettings());
        // oxlint-disable-next-line no-unmodified-loop-condition -- the clean-up below ends it
        while (isOpen) {
          for (const text of await barcodesIn(video)) onRead(text);
          await delay(PAUSE_BETWEEN_FRAMES_MS);
        }
      } finally {
        camera?.stop();
      }
    }

    scan().catch((error: unknown) => onStatus(statusAfter(error)));
    return () => {
      isOpen = false;
    };
  }, [onTorchFound, onRead, onStatus]);

  useEffect(() => {
    // A torch that will not light is no reason to stop scanning.
    track?.applyConstraints({ advanced: [{ torch }] }).catch(noop);
  }, [track, torch]);

  return (
    <video
      ref={videoRef}
      aria-label="Camera"
      autoPlay
      muted
      playsInline
      onPlaying={() => onStatus('ready')}
      onEnded={() => onStatus('unavailable')}
      style={fill}
    />
  );
}

const fill = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;
