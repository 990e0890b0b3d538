import { addNetworkStateListener } from 'expo-network';

import { network } from '../../device/network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })) }));

test.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: false }, false],
  [{}, false],
])('the state %j is reported as %s', (state, expected) => {
  const listener = jest.fn();
  network.subscribe(listener);

  addNetworkStateListener.mock.lastCall[0](state);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('a repeated state is reported once', () => {
  const listener = jest.fn();
  network.subscribe(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;

  emitState({ type: 'WIFI', isConnected: true });
  emitState({ type: 'WIFI', isConnected: true });

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a switch to another network type is reported', () => {
  const listener = jest.fn();
  network.subscribe(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;

  emitState({ type: 'WIFI', isConnected: true });
  emitState({ type: 'CELLULAR', isConnected: true });

  expect(listener).toHaveBeenCalledTimes(2);
});

test('unsubscribing removes the native listener', () => {
  network.subscribe(jest.fn())();

  expect(addNetworkStateListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
});
