import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { expoNetwork } from './expoNetwork';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const ONLINE = { isConnected: true, isInternetReachable: true };
const OFFLINE = { isConnected: false, isInternetReachable: false };
const CAPTIVE_PORTAL = { isConnected: true, isInternetReachable: false };

describe('checkIsOnline', () => {
  test.each([
    [true, 'the internet is reachable', ONLINE],
    [false, 'there is no connection', OFFLINE],
    [false, 'the connection has no internet access', CAPTIVE_PORTAL],
    [false, 'the state is unknown', {}],
  ])('resolves with %s when %s', async (expected, _description, state) => {
    getNetworkStateAsync.mockResolvedValue(state);

    await expect(expoNetwork.checkIsOnline()).resolves.toBe(expected);
  });

  test('resolves with false when the state cannot be read', async () => {
    getNetworkStateAsync.mockRejectedValue(new Error('Network state is unavailable'));

    await expect(expoNetwork.checkIsOnline()).resolves.toBe(false);
  });
});

describe('subscribe', () => {
  test('reports each connectivity change', () => {
    const listener = jest.fn();
    expoNetwork.subscribe(listener);
    const [emitState] = addNetworkStateListener.mock.lastCall;

    emitState(OFFLINE);
    emitState(ONLINE);

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });

  test('removes the native listener on unsubscribe', () => {
    const remove = jest.fn();
    addNetworkStateListener.mockReturnValue({ remove });
    const unsubscribe = expoNetwork.subscribe(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalledTimes(1);
  });
});
