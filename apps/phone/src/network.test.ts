import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { expect, test, vi } from 'vitest';
import { network } from './network';

vi.mock('react-native', () => ({ AppState: { addEventListener: vi.fn() } }));
vi.mock('expo-network', () => ({
  NetworkStateType: { CELLULAR: 'CELLULAR' },
  addNetworkStateListener: vi.fn(),
  getNetworkStateAsync: vi.fn(),
}));

const initialState = {
  type: NetworkStateType.CELLULAR,
  isConnected: true,
  isInternetReachable: false,
};

/** Resolves to a listener that has received `initialState`, with its calls cleared. */
async function startWatching() {
  vi.mocked(getNetworkStateAsync).mockResolvedValue(initialState);
  const listener = vi.fn();
  network.watch(listener);
  await vi.waitFor(() => expect(listener).toHaveBeenCalled());
  return listener.mockClear();
}

function emitNetworkState(state: typeof initialState) {
  const [onChange] = vi.mocked(addNetworkStateListener).mock.lastCall;
  onChange(state);
}

test('an event that repeats the last state is dropped', async () => {
  const listener = await startWatching();
  emitNetworkState({ ...initialState });
  expect(listener).not.toHaveBeenCalled();
});

test('a change in internet reachability is reported', async () => {
  const listener = await startWatching();
  emitNetworkState({ ...initialState, isInternetReachable: true });
  expect(listener).toHaveBeenCalledWith({ connected: true, metered: true });
});
