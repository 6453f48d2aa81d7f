import type { ViewfinderProps } from './media';

/**
 * The rear camera's picture, filling its parent and reading Code 128, Code 39, QR and Data Matrix.
 * It asks for permission when it mounts. The callbacks must keep their identity between renders.
 */
export interface ScannerProps extends Pick<ViewfinderProps, 'onStatus'> {
  torch: boolean;
  onTorchFound: (hasTorch: boolean) => void;
  /** Called for each barcode in each frame. The text may follow a symbology identifier. */
  onRead: (text: string) => void;
}
