import { VIDEO_BITS_PER_SECOND, type ViewfinderProps } from '@fsc/screens/device/media';
import { File } from 'expo-file-system';
import { useEffect, useImperativeHandle, useSyncExternalStore, type ReactNode } from 'react';
import { AppState, StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  useCameraPermission,
  useMicrophonePermission,
  usePhotoOutput,
  useVideoOutput,
  type PermissionState,
} from 'react-native-vision-camera';
import { deviceFile } from './files';
import { record } from './record';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

function useAskOnce(
  { canRequestPermission, requestPermission }: PermissionState,
  isNeeded: boolean,
): void {
  useEffect(() => {
    if (isNeeded && canRequestPermission) void requestPermission();
  }, [isNeeded, canRequestPermission, requestPermission]);
}

export function Viewfinder({ ref, mode, onStatus }: ViewfinderProps): ReactNode {
  const camera = useCameraPermission();
  const microphone = useMicrophonePermission();
  const device = useCameraDevice('back');
  const isInFront = useSyncExternalStore(watchAppState, () => AppState.currentState === 'active');

  // iOS would otherwise make HEIC and MOV, which many desks cannot show.
  const photos = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
    quality: 0.85,
  });
  const videos = useVideoOutput({
    fileType: 'mp4',
    targetResolution: CommonResolutions.HD_16_9,
    targetBitRate: VIDEO_BITS_PER_SECOND,
    enableAudio: microphone.hasPermission,
  });

  useAskOnce(camera, true);
  useAskOnce(microphone, camera.hasPermission && mode === 'video');

  useEffect(() => {
    if (!camera.hasPermission) onStatus('denied');
    else onStatus(device ? 'starting' : 'unavailable');
  }, [camera.hasPermission, device, onStatus]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const flashMode = device?.hasFlash ? 'auto' : 'off';
      const { filePath } = await photos.capturePhotoToFile({ flashMode }, {});
      return { file: deviceFile(new File(`file://${filePath}`)) };
    },
    async record(stop) {
      const { filePath, durationSeconds } = await record(videos, stop);
      return { file: deviceFile(new File(`file://${filePath}`)), durationSeconds };
    },
  }));

  if (!camera.hasPermission || !device) return null;
  return (
    <Camera
      device={device}
      isActive={isInFront}
      outputs={[mode === 'photo' ? photos : videos]}
      resizeMode="contain"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={() => onStatus('ready')}
      onStopped={() => onStatus('starting')}
      onError={() => onStatus('unavailable')}
      style={StyleSheet.absoluteFill}
    />
  );
}
