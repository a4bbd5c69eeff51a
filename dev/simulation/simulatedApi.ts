import type {Api, ApiResult} from '../../src/services/api/api';
import type {SimulatedDevice} from './SimulatedDevice';

/** Passes each call to `api` while the device is online. */
export function createSimulatedApi(device: SimulatedDevice, api: Api): Api {
  async function sendIfOnline<Value>(
    sendRequest: () => Promise<ApiResult<Value>>,
  ): Promise<ApiResult<Value>> {
    return device.getState().isOnline ? sendRequest() : {kind: 'unreachable'};
  }
  return {
    fetchPlaces: (...parameters) => sendIfOnline(() => api.fetchPlaces(...parameters)),
    fetchBuildings: (...parameters) => sendIfOnline(() => api.fetchBuildings(...parameters)),
    fetchSources: (...parameters) => sendIfOnline(() => api.fetchSources(...parameters)),
    fetchRoute: (...parameters) => sendIfOnline(() => api.fetchRoute(...parameters)),
  };
}
