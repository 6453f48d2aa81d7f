import type { CaptureView } from '@fsc/screens/device/signature';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export const captureView: CaptureView = async (view, { width, height }) => {
  // iOS takes the size in points and Android in pixels.
  const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const size = { width: width / scale, height: height / scale };
  const base64 = await captureRef(view, { ...size, format: 'png', result: 'base64' });
  return base64.replace(/\s/g, '');
};
