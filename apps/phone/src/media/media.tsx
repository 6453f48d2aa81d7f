import type { DeviceMedia, PlayerProps } from '@fsc/screens/device/media';
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { pickFromGallery } from './gallery';
import { Viewfinder } from './viewfinder';

function Player({ uri, label, onError }: PlayerProps): ReactNode {
  const player = useVideoPlayer(uri, (created) => created.play());
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  return <VideoView player={player} aria-label={label} style={StyleSheet.absoluteFill} />;
}

export const media: DeviceMedia = { Viewfinder, pickFromGallery, Player };
