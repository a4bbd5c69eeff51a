import {useEffect, useState} from 'react';
import {useServices} from '../context/ServicesContext';

/** True until the phone reports that it has no connection. */
export function useIsConnected(): boolean {
  const {network} = useServices();
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => network.watchConnectivity(setIsConnected), [network]);
  return isConnected;
}
