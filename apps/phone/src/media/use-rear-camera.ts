import type { ViewfinderProps } from '@fsc/screens/device/media';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import {
  useCameraDevice,
  useCameraPermission,
  type CameraDevice,
  type CameraProps,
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

/**
 * CameraX cancels a torch request that precedes the session's start or that a newer request
 * replaces. vision-camera passes that rejection to `onError`, although the camera still works.
 */
function isCancelledRequest(error: Error): boolean {
  return error.message.includes('OperationCanceledException');
}

interface RearCamera {
  hasPermission: boolean;
  /** Undefined while the device list loads, so it does not show whether a camera exists. */
  device: CameraDevice | undefined;
  cameraProps: Required<
    Pick<CameraProps, 'device' | 'isActive' | 'onStarted' | 'onStopped' | 'onError'>
  >;
}

/** Requests the permission, reports the camera's status, and stops it in the background. */
export function useRearCamera(onStatus: ViewfinderProps['onStatus']): RearCamera {
  const permission = useCameraPermission();
  const { hasPermission } = permission;
  const device = useCameraDevice('back');
  const isActive = useSyncExternalStore(watchAppState, () => AppState.currentState === 'active');

  useAskOnce(permission, true);
  useEffect(() => onStatus(hasPermission ? 'starting' : 'denied'), [hasPermission, onStatus]);

  return {
    hasPermission,
    device,
    cameraProps: {
      // The session resolves this position itself, and calls `onError` if no camera is there.
      device: 'back',
      isActive,
      onStarted: () => onStatus('ready'),
      onStopped: () => onStatus('starting'),
      onError(error) {
        if (!isCancelledRequest(error)) onStatus('unavailable');
      },
    },
  };
}
