import type { Network } from '@fsc/client/platform';
import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';
import { AppState } from 'react-native';

function isSameState(previous: NetworkState | undefined, next: NetworkState): boolean {
  return (
    previous !== undefined &&
    previous.type === next.type &&
    previous.isConnected === next.isConnected &&
    previous.isInternetReachable === next.isInternetReachable
  );
}

export const network: Network = {
  watch(listener) {
    let lastState: NetworkState | undefined;

    function reportState(state: NetworkState): void {
      lastState = state;
      const { isConnected = true, type } = state;
      listener({ connected: isConnected, metered: type === NetworkStateType.CELLULAR });
    }

    function refreshState(): void {
      getNetworkStateAsync().then(reportState, () => reportState({}));
    }

    // Android emits on any change of capabilities, such as the bandwidth estimate. Each call of
    // `listener` starts a sync and cancels the uploads' backoff, so duplicates are dropped.
    const networkSubscription = addNetworkStateListener((state) => {
      if (!isSameState(lastState, state)) reportState(state);
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshState();
    });
    refreshState();
    return () => {
      networkSubscription.remove();
      appStateSubscription.remove();
    };
  },
};
