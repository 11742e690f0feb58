import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../shared/types/services';

// The default reachability test polls a third-party URL. Failed requests tell the app enough.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  watchOnline: listener =>
    NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false),
    ),
};
