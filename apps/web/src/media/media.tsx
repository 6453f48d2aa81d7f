import type { DeviceMedia, PlayerProps } from '@fsc/screens/device/media';
import type { ReactNode } from 'react';
import { pickFromGallery } from './gallery';
import { Viewfinder } from './viewfinder';

function Player({ uri, label, onError }: PlayerProps): ReactNode {
  return (
    <video
      src={uri}
      aria-label={label}
      controls
      playsInline
      onError={onError}
      // A browser that lacks the codec, as many do for HEVC, would play the sound alone.
      onLoadedMetadata={({ currentTarget }) => currentTarget.videoWidth === 0 && onError()}
      style={{ width: '100%', height: '100%' }}
    />
  );
}

export const media: DeviceMedia = { Viewfinder, pickFromGallery, Player };
