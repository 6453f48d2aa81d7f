import type { Links } from '@fsc/screens/device/links';
import { Linking } from 'react-native';

/** A phone's browser hands this address to its maps app, and a desk's opens it in a new tab. */
const DIRECTIONS = 'https://www.google.com/maps/dir/?api=1&destination=';

export const links: Links = {
  call: (phoneNumber) => Linking.openURL(`tel:${phoneNumber}`),
  navigate: (destination) => Linking.openURL(DIRECTIONS + encodeURIComponent(destination)),
};
