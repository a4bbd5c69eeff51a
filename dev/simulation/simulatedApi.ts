import type {Api, ApiResult} from '../../src/services/api/api';
import type {RouteWalker} from './RouteWalker';
import type {SimulatedDevice} from './SimulatedDevice';

/** Passes each call to `api` while the device is online, and each route to `routeWalker`. */
export function createSimulatedApi(
  device: SimulatedDevice,
  api: Api,
  routeWalker: RouteWalker,
): Api {
  async function sendIfOnline<Value>(
    sendRequest: () => Promise<ApiResult<Value>>,
  ): Promise<ApiResult<Value>> {
    return device.getState().isOnline ? sendRequest() : {kind: 'unreachable'};
  }
  return {
    fetchPlaces: (...parameters) => sendIfOnline(() => api.fetchPlaces(...parameters)),
    fetchBuildings: (...parameters) => sendIfOnline(() => api.fetchBuildings(...parameters)),
    fetchSources: (...parameters) => sendIfOnline(() => api.fetchSources(...parameters)),
    async fetchRoute(...parameters) {
      const result = await sendIfOnline(() => api.fetchRoute(...parameters));
      if (result.kind === 'ok') {
        routeWalker.setRoute(result.value);
      }
      return result;
    },
  };
}
