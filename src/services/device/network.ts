import type {Unsubscribe} from '../unsubscribe';

export interface Network {
  watchConnectivity(onChange: (isConnected: boolean) => void): Unsubscribe;
}
