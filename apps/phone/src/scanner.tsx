import type { ScannerProps } from '@fsc/screens/device/scanner';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, useCameraDevice, useCameraPermission } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

/** A constant, since a new array would rebuild the camera's output on every render. */
const barcodeFormats: TargetBarcodeFormat[] = ['code-128', 'code-39', 'qr-code', 'data-matrix'];

export function Scanner({ torch, onTorchFound, onRead, onProblem }: ScannerProps): ReactNode {
  const { hasPermission, requestPermission } = useCameraPermission();
  const device = useCameraDevice('back');
  const hasTorch = hasPermission && device?.hasTorch === true;
  const onError = (): void => onProblem('unavailable');

  const output = useBarcodeScannerOutput({
    barcodeFormats,
    // The bars on a rating plate are too fine for a preview-sized frame.
    outputResolution: 'full',
    onBarcodeScanned(barcodes) {
      for (const { rawValue } of barcodes) if (rawValue) onRead(rawValue);
    },
    onError,
  });

  useEffect(() => onTorchFound(hasTorch), [hasTorch, onTorchFound]);

  useEffect(() => {
    if (hasPermission) return;
    requestPermission().then(
      (isGranted) => isGranted || onProblem('denied'),
      () => onProblem('unavailable'),
    );
  }, [hasPermission, requestPermission, onProblem]);

  if (!hasPermission || !device) return null;
  const torchMode = torch ? 'on' : 'off';
  return (
    <Camera
      isActive
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      device={device}
      outputs={[output]}
      torchMode={hasTorch ? torchMode : undefined}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
