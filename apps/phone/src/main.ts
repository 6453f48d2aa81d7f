import { start } from '@fsc/screens';
import { alerts } from './alerts';
import { captureView } from './capture-view';
import { DateInput } from './date-input';
import { platform } from './platform';

start({
  platform,
  alerts,
  captureView,
  DateInput,
});
