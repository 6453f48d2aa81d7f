import type { Platform } from '@fsc/client/platform';
import type { ComponentType } from 'react';
import type { Alerts } from './alerts';
import type { DateInputProps } from './date-input';
import type { Downloads } from './downloads';
import type { Links } from './links';
import type { DeviceLocation } from './location';
import type { DeviceMapProps } from './map';
import type { DeviceMedia } from './media';
import type { ScannerProps } from './scanner';
import type { Print } from './print';
import type { CaptureView } from './signature';
import type { PickSpreadsheet } from './spreadsheets';

/** Everything that the screens need from a phone or a browser. The entry point hands it in. */
export interface Device {
  platform: Platform;
  alerts: Alerts;
  captureView: CaptureView;
  downloads: Downloads;
  print: Print;
  pickSpreadsheet: PickSpreadsheet;
  links: Links;
  /** Titles the window, on a device that has one, until the function that it returns is called. */
  nameWindow?: (title: string) => () => void;
  location: DeviceLocation;
  media: DeviceMedia;
  DateInput: ComponentType<DateInputProps>;
  /** Null on a device that cannot show one. Screens then give coordinates. */
  Map: ComponentType<DeviceMapProps> | null;
  Scanner: ComponentType<ScannerProps>;
}
