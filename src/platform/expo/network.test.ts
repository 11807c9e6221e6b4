import NetInfo from '@react-native-community/netinfo';
import axios, { AxiosError } from 'axios';

import { createRequestSender } from '../../api/requestSender';
import { createExpoNetwork, createExpoTransport } from './network';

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

describe('the HTTP adapter', () => {
  afterEach(() => jest.restoreAllMocks());

  test.each([
    [15_000, 'timeout'],
    [200, 'network_error'],
  ])('reports a network error after %i ms of a 15 s timeout as %s', async (elapsedMs, code) => {
    const getTimeMs = jest.spyOn(performance, 'now').mockReturnValue(0);
    jest.spyOn(axios, 'getAdapter').mockReturnValue(async () => {
      getTimeMs.mockReturnValue(elapsedMs);
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    });
    const transport = createExpoTransport();
    const sendRequest = createRequestSender({ apiUrl: 'https://api.legato.example', transport });

    await expect(sendRequest({ url: '/v1/me', timeout: 15_000 })).rejects.toMatchObject({ code });
  });
});
