import type { Platform } from '@fsc/client/platform';
import { singleTab } from '@fsc/client/storage/single-tab';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { files } from './media/files';
import { network } from './network';
import { secrets } from './secrets';
import { createBatchedStorage } from './storage';

export const platform: Platform = {
  serverUrl: Constants.expoConfig?.extra?.serverUrl,
  fetch: (url, init) => fetch(url, init),
  openSocket: (url) => new WebSocket(url),
  storage: createBatchedStorage(createAsyncStorage('field-service')),
  files,
  secrets,
  tabs: singleTab(),
  network,
  newId: randomUUID,
  now: () => Date.now(),
};
