import '@expo/metro-runtime';
import { start } from '@fsc/screens';
import { alerts } from './alerts';
import { captureView } from './capture-view';
import { DateInput } from './date-input';
import { downloads } from './downloads';
import { links } from './links';
import { location } from './location';
import { DeviceMap } from './map/map';
import { media } from './media/media';
import { sayHttpsIsNeeded } from './needs-https';
import { platform } from './platform';
import './pointer.css';
import { print } from './print';
import { Scanner } from './scanner';
import { pickSpreadsheet } from './spreadsheets';
import { nameIconsOnHover } from './tooltips';
import { nameWindow } from './window-title';

if (isSecureContext) {
  nameIconsOnHover();
  start({
    platform,
    alerts,
    captureView,
    downloads,
    print,
    pickSpreadsheet,
    links,
    nameWindow,
    location,
    media,
    DateInput,
    Map: DeviceMap,
    Scanner,
  });
} else {
  sayHttpsIsNeeded();
}
