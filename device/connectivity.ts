import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../src/ports/connectivity';

// The default reachability check polls a third-party host. `configure` drops earlier listeners.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  // Null means unknown, which must not disable online features.
  subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
