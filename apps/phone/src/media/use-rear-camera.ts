import type { ViewfinderProps } from '@fsc/screens/device/media';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import {
  useCameraDevice,
  useCameraPermission,
  type CameraDevice,
  type PermissionState,
} from 'react-native-vision-camera';

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function useAskOnce(
  { canRequestPermission, requestPermission }: PermissionState,
  isNeeded: boolean,
): void {
  useEffect(() => {
    if (isNeeded && canRequestPermission) void requestPermission();
  }, [isNeeded, canRequestPermission, requestPermission]);
}

interface RearCamera {
  /** Missing until there is a camera that the app may use. */
  device: CameraDevice | undefined;
  cameraProps: { isActive: boolean } & Record<'onStarted' | 'onStopped' | 'onError', () => void>;
}

/** Asks for the camera, reports its status, and lets it rest while the app is in the background. */
export function useRearCamera(onStatus: ViewfinderProps['onStatus']): RearCamera {
  const camera = useCameraPermission();
  const device = useCameraDevice('back');
  const isInFront = useSyncExternalStore(watchAppState, () => AppState.currentState === 'active');

  useAskOnce(camera, true);

  const hasCamera = device !== undefined;
  useEffect(() => {
    if (!camera.hasPermission) onStatus('denied');
    else onStatus(hasCamera ? 'starting' : 'unavailable');
  }, [camera.hasPermission, hasCamera, onStatus]);

  return {
    device: camera.hasPermission ? device : undefined,
    cameraProps: {
      isActive: isInFront,
      onStarted: () => onStatus('ready'),
      onStopped: () => onStatus('starting'),
      onError: () => onStatus('unavailable'),
    },
  };
}
