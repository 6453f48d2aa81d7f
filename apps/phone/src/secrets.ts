import type { Secrets } from '@fsc/client/platform';
import * as SecureStore from 'expo-secure-store';

const KEY = 'tokens';

/** Readable while the phone is locked in a pocket, and never copied to another by a backup. */
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: Secrets = {
  useCookie: false,
  read: () => SecureStore.getItemAsync(KEY, options),
  write: (value) => SecureStore.setItemAsync(KEY, value, options),
  clear: () => SecureStore.deleteItemAsync(KEY, options),
};
