import type { Links } from '@fsc/screens/device/links';
import { Linking, Platform } from 'react-native';

const MAPS_APP = Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=' : 'geo:0,0?q=';

export const links: Links = {
  call: (phoneNumber) => Linking.openURL(`tel:${phoneNumber}`),
  navigate: (destination) => Linking.openURL(MAPS_APP + encodeURIComponent(destination)),
};
