import { addEventListener, configure } from '@react-native-community/netinfo';

import type { NetworkAdapter } from '../types';

// The app's own requests show reachability; NetInfo's default probe would call a third party.
configure({ reachabilityShouldRun: () => false });

export const network: NetworkAdapter = {
  // `isConnected` is null while unknown.
  subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
};
