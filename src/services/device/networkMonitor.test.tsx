import { waitFor } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, NativeModules, type AppStateStatus } from 'react-native';
import { createNetworkMonitor } from './networkMonitor';

// The test setup replaces the whole library. These tests replace only its native module.
jest.unmock('@react-native-community/netinfo');
NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({
  type: 'cellular',
  isConnected: true,
  details: {},
});
const fetchMock = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected request'));

async function startMonitor() {
  const listener = jest.fn();
  const unsubscribe = createNetworkMonitor().onConnectionChange(listener);
  await waitFor(() => expect(listener).toHaveBeenCalledWith(true));
  listener.mockClear();
  return { listener, unsubscribe };
}

function emitNetworkState(type: string, isConnected: boolean | null) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type, isConnected, details: null });
}

function emitAppState(state: AppStateStatus) {
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
}

test.each([
  ['none', false, false],
  ['wifi', true, true],
  ['unknown', null, true],
  ['unknown', false, true],
])('reports the network type %s with isConnected %s as %s', async (type, isConnected, expected) => {
  const { listener } = await startMonitor();

  emitNetworkState(type, isConnected);

  expect(listener).toHaveBeenLastCalledWith(expected);
});

test('reports a connection that returned without an event while the app was in the background', async () => {
  const { listener } = await startMonitor();
  emitNetworkState('none', false);

  emitAppState('active');

  await waitFor(() => expect(listener).toHaveBeenLastCalledWith(true));
});

test('sends no reachability request', async () => {
  await startMonitor();

  emitNetworkState('wifi', true);

  expect(fetchMock).not.toHaveBeenCalled();
});

test('reports nothing after it is unsubscribed', async () => {
  const { listener, unsubscribe } = await startMonitor();

  unsubscribe();
  emitNetworkState('none', false);

  expect(listener).not.toHaveBeenCalled();
});

test('reports only the active app state as the foreground', () => {
  const listener = jest.fn();
  createNetworkMonitor().onForeground(listener);

  (['inactive', 'background', 'active'] as const).forEach(emitAppState);

  expect(listener).toHaveBeenCalledTimes(1);
});
