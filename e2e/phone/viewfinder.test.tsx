import { act, render, screen } from '@testing-library/react-native';
import { Camera } from 'react-native-vision-camera';
import { Viewfinder } from '../../apps/phone/src/media/viewfinder';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  CommonResolutions: {},
  useCameraDevice: () => undefined,
  useCameraPermission: () => ({ hasPermission: true }),
  useMicrophonePermission: () => ({ hasPermission: true }),
  usePhotoOutput: () => 'photo output',
  useVideoOutput: () => 'video output',
}));

function emitCameraEvent(name: 'onConfigured' | 'onStarted') {
  const [props] = jest.mocked(Camera).mock.lastCall;
  return act(() => props[name]());
}

async function renderStartedViewfinder() {
  const onStatus = jest.fn();
  await render(<Viewfinder ref={null} mode="photo" onStatus={onStatus} />);
  await emitCameraEvent('onConfigured');
  await emitCameraEvent('onStarted');
  expect(onStatus).toHaveBeenLastCalledWith('ready');
  return onStatus;
}

test('a mode change makes the status "starting"', async () => {
  const onStatus = await renderStartedViewfinder();
  await screen.rerender(<Viewfinder ref={null} mode="video" onStatus={onStatus} />);
  expect(onStatus).toHaveBeenLastCalledWith('starting');
});

test('the status is "ready" once the new output is connected, without a restart', async () => {
  const onStatus = await renderStartedViewfinder();
  await screen.rerender(<Viewfinder ref={null} mode="video" onStatus={onStatus} />);
  await emitCameraEvent('onConfigured');
  expect(onStatus).toHaveBeenLastCalledWith('ready');
});
