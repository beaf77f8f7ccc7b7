import { addEventListener, configure } from '@react-native-community/netinfo';
import type { Connectivity } from '../connectivity';

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a third-party URL to compute `isInternetReachable`.
  configure({ reachabilityShouldRun: () => false });

  return {
    // An unknown state (null) counts as connected, so that it never suspends sync.
    subscribe: listener =>
      addEventListener(state => listener(state.isConnected ?? true)),
  };
}
