import NetInfo from '@react-native-community/netinfo';

import { createExpoNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const emitState = (state: object) =>
  jest.mocked(NetInfo.addEventListener).mock.lastCall![0](state as never);

test('turns off the reachability requests before it subscribes', () => {
  createExpoNetwork();

  const { lastCall, invocationCallOrder } = jest.mocked(NetInfo.configure).mock;
  expect(lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
  expect(invocationCallOrder[0]).toBeLessThan(
    jest.mocked(NetInfo.addEventListener).mock.invocationCallOrder[0],
  );
});

test('is online while connected, although reachability is never confirmed', () => {
  const network = createExpoNetwork();

  emitState({ isConnected: true, isInternetReachable: false });

  expect(network.isOnline()).toBe(true);
});

test('notifies listeners of changes only', () => {
  const listener = jest.fn();
  createExpoNetwork().subscribe(listener);

  [null, true, false, false, true].forEach((isConnected) => emitState({ isConnected }));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
