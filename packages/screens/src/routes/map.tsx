export { MapScreen as default } from '../region-map/map-screen';
