import NetInfo from '@react-native-community/netinfo';
import type { Network } from './contracts';

// Left alone, NetInfo pings a Google host on iOS to see whether the internet is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  watch: listener => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
