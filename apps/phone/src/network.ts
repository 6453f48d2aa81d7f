import type { Network } from '@fsc/client/platform';
import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';
import { AppState } from 'react-native';

export const network: Network = {
  watch(listener) {
    function tell({ isConnected = true, type }: NetworkState): void {
      listener({ connected: isConnected, metered: type === NetworkStateType.CELLULAR });
    }

    function look(): void {
      getNetworkStateAsync().then(tell, () => tell({}));
    }

    const changes = addNetworkStateListener(tell);
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active') look();
    });
    look();
    return () => {
      changes.remove();
      returns.remove();
    };
  },
};
