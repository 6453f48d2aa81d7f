import {
  VIDEO_BITS_PER_SECOND,
  type CameraStatus,
  type ViewfinderProps,
} from '@fsc/screens/device/media';
import { File } from 'expo-file-system';
import { useImperativeHandle, useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  CommonResolutions,
  useMicrophonePermission,
  usePhotoOutput,
  useVideoOutput,
} from 'react-native-vision-camera';
import { deviceFile } from './files';
import { record } from './record';
import { useAskOnce, useRearCamera } from './use-rear-camera';

export function Viewfinder({ ref, mode, onStatus }: ViewfinderProps): ReactNode {
  const [sessionStatus, setSessionStatus] = useState<CameraStatus>('starting');
  const [connectedMode, setConnectedMode] = useState<typeof mode | null>(mode);
  const { hasPermission, device, cameraProps } = useRearCamera(setSessionStatus);
  const microphone = useMicrophonePermission();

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

  // The session keeps running while it connects a new output, which cannot capture until then.
  if (connectedMode !== null && connectedMode !== mode) setConnectedMode(null);
  const isConnecting = sessionStatus === 'ready' && connectedMode === null;
  const status = isConnecting ? 'starting' : sessionStatus;

  // A layout effect, so that the capture button is disabled in the same frame as the mode change.
  useLayoutEffect(() => onStatus(status), [status, onStatus]);

  useAskOnce(microphone, hasPermission && mode === 'video');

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

  if (!hasPermission) return null;
  return (
    <Camera
      {...cameraProps}
      outputs={[mode === 'photo' ? photos : videos]}
      onConfigured={() => setConnectedMode(mode)}
      resizeMode="contain"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      style={StyleSheet.absoluteFill}
    />
  );
}
