import type { ScannerProps } from '@fsc/screens/device/scanner';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';
import { useRearCamera } from './media/use-rear-camera';

/** A constant, since a new array would rebuild the camera's output on every render. */
const barcodeFormats: TargetBarcodeFormat[] = ['code-128', 'code-39', 'qr-code', 'data-matrix'];

export function Scanner({ torch, onTorchFound, onRead, onStatus }: ScannerProps): ReactNode {
  const { hasPermission, device, cameraProps } = useRearCamera(onStatus);
  const hasTorch = device?.hasTorch === true;

  const output = useBarcodeScannerOutput({
    barcodeFormats,
    // The bars on a rating plate are too fine for a preview-sized frame.
    outputResolution: 'full',
    onBarcodeScanned(barcodes) {
      for (const { rawValue } of barcodes) if (rawValue) onRead(rawValue);
    },
    onError: cameraProps.onError,
  });

  useEffect(() => onTorchFound(hasTorch), [hasTorch, onTorchFound]);

  if (!hasPermission) return null;
  const torchMode = torch ? 'on' : 'off';
  return (
    <Camera
      {...cameraProps}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      outputs={[output]}
      torchMode={hasTorch ? torchMode : undefined}
      style={StyleSheet.absoluteFill}
    />
  );
}
