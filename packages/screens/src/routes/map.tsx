import { MapScreen } from '../region-map/map-screen';
import { forOverseers } from '../shell/for-overseers';

export default forOverseers('Map', MapScreen);
