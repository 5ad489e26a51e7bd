import {addEventListener, configure} from '@react-native-community/netinfo';

import type {Network} from 'services/network';

export function createNetwork(): Network {
  // By default NetInfo polls a Google address to test reachability.
  configure({reachabilityShouldRun: () => false});
  return {
    // `isConnected` is null while unknown, which must not disable purchases.
    subscribeToConnection: listener =>
      addEventListener(state => listener(state.isConnected !== false)),
  };
}
