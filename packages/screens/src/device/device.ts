import type { Platform } from '@fsc/client/platform';
import type { ComponentType } from 'react';
import type { Alerts } from './alerts';
import type { DateInputProps } from './date-input';
import type { CaptureView } from './signature';

/** Everything that the screens need from a phone or a browser. The entry point hands it in. */
export interface Device {
  platform: Platform;
  alerts: Alerts;
  captureView: CaptureView;
  DateInput: ComponentType<DateInputProps>;
}
