import type { HostInstance } from 'react-native';

/** A picture of a view, as a base64 PNG of the given size in pixels. */
export type CaptureView = (
  view: HostInstance,
  size: { width: number; height: number },
) => Promise<string>;
