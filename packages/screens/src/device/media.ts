import type { Capture } from '@fsc/client/media/files';
import type { ComponentType, Ref } from 'react';

/** About 30 MB a minute: sharp enough to read a display, and light on mobile data. */
export const VIDEO_BITS_PER_SECOND = 4_000_000;

export type CameraStatus = 'starting' | 'ready' | 'denied' | 'unavailable';

export interface CameraControls {
  takePhoto: () => Promise<Capture>;
  /** Records until `stop` is aborted, the time limit is reached or the camera goes away. */
  record: (stop: AbortSignal) => Promise<Capture>;
}

export interface ViewfinderProps {
  ref: Ref<CameraControls>;
  /** Only video asks for the microphone, and it is silent if that is refused. */
  mode: 'photo' | 'video';
  onStatus: (status: CameraStatus) => void;
}

export interface PlayerProps {
  uri: string;
  label: string;
  onError: () => void;
}

/** The camera, the gallery and the video player. Both views fill their parent. */
export interface DeviceMedia {
  Viewfinder: ComponentType<ViewfinderProps>;
  /** The files as they are, not converted. None if the user cancels. */
  pickFromGallery: () => Promise<Capture[]>;
  Player: ComponentType<PlayerProps>;
}
