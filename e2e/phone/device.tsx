import type { DateInputProps } from '@fsc/screens/device/date-input';
import type { Device } from '@fsc/screens/device/device';
import { TextInput } from 'react-native';
import { standInAlerts } from './alerts';

function Blank() {
  return null;
}

function DateInput({ label, value, onChange }: DateInputProps) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

/** A phone with no hardware. Its network is real. */
export function standInDevice(serverUrl: string) {
  return {
    platform: outside.standInPlatform(serverUrl),
    alerts: standInAlerts(),
    captureView: outside.drawSignature,
    DateInput,
    Map: Blank,
    Scanner: Blank,
    downloads: { save: async () => {} },
    print: jest.fn(async () => {}),
    pickSpreadsheet: async () => undefined,
    links: { call: async () => {}, navigate: async () => {} },
    location: { isAllowed: async () => false, currentPosition: () => Promise.reject() },
    media: { Viewfinder: Blank, Player: Blank, pickFromGallery: async () => [] },
  } satisfies Device;
}
