import { renderHook } from '@testing-library/react-native';
import { useRearCamera } from '../../apps/phone/src/media/use-rear-camera';

jest.mock('react-native-vision-camera', () => ({
  // The library returns undefined until its device list has loaded.
  useCameraDevice: () => undefined,
  useCameraPermission: () => ({ hasPermission: true }),
}));

async function renderCameraHook() {
  const onStatus = jest.fn();
  const { result } = await renderHook(() => useRearCamera(onStatus));
  return { onStatus, onError: result.current.cameraProps.onError };
}

test('the status is "starting" while the device list loads', async () => {
  const { onStatus } = await renderCameraHook();
  expect(onStatus.mock.calls).toEqual([['starting']]);
});

test('a torch request that CameraX cancelled does not change the status', async () => {
  const { onStatus, onError } = await renderCameraHook();
  onError(new Error('CameraControl$OperationCanceledException: Camera is not active.'));
  expect(onStatus).toHaveBeenLastCalledWith('starting');
});

test('any other error makes the status "unavailable"', async () => {
  const { onStatus, onError } = await renderCameraHook();
  onError(new Error('No CameraDevice exists at position "back"!'));
  expect(onStatus).toHaveBeenLastCalledWith('unavailable');
});
