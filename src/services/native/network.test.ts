import {addEventListener, configure} from '@react-native-community/netinfo';

import {createNetwork} from './network';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

it('disables the reachability requests of NetInfo', () => {
  createNetwork();

  const [configuration] = jest.mocked(configure).mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as isOnline %s', (isConnected, isOnline) => {
  jest
    .mocked(addEventListener)
    .mockImplementation(emitState => emitState({isConnected}));
  const listener = jest.fn();

  createNetwork().subscribeToConnection(listener);

  expect(listener).toHaveBeenCalledWith(isOnline);
});
