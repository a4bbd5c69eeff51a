import type NetInfo from '@react-native-community/netinfo';
import type {Network} from './network';

export function createNetInfoNetwork(
  netInfo: Pick<typeof NetInfo, 'addEventListener' | 'configure'>,
): Network {
  // By default the library polls a Google server on iOS.
  netInfo.configure({reachabilityShouldRun: () => false});
  return {
    // An unknown state counts as connected, so that a request is at least attempted.
    watchConnectivity: onChange =>
      netInfo.addEventListener(({isConnected}) => onChange(isConnected !== false)),
  };
}
