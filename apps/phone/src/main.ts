import { start } from '@fsc/screens';
import { alerts } from './alerts';
import { captureView } from './capture-view';
import { DateInput } from './date-input';
import { links } from './links';
import { location } from './location';
import { platform } from './platform';

start({
  platform,
  alerts,
  captureView,
  links,
  location,
  DateInput,
});
