import axios, {type AxiosRequestConfig, type AxiosResponse} from 'axios';
import {snapCircle} from '../../domain/geo/circle';
import type {Circle} from '../../models/geo';
import type {Api, ApiFailure, ApiResult} from './api';
import {parseBuildings, parsePlaces, parseRoute, parseSources} from './parseResponses';

const REQUEST_TIMEOUT_MS = 8000;
const MIN_RETRY_AFTER_SECONDS = 1;
const DEFAULT_RETRY_AFTER_SECONDS = 5;
const MAX_RETRY_AFTER_SECONDS = 120;

function parseRetryAfterMs(header: unknown): number {
  const seconds = Number(header) || DEFAULT_RETRY_AFTER_SECONDS;
  return 1000 * Math.min(Math.max(seconds, MIN_RETRY_AFTER_SECONDS), MAX_RETRY_AFTER_SECONDS);
}

function parseFailure({data, headers}: AxiosResponse): ApiFailure {
  switch (data?.code) {
    case 'area_loading':
      return {kind: 'areaLoading', retryAfterMs: parseRetryAfterMs(headers['retry-after'])};
    case 'area_not_covered':
      return {kind: 'areaNotCovered'};
    case 'route_not_found':
      return {kind: 'routeNotFound'};
    case 'route_too_long':
      return {kind: 'routeTooLong'};
    default:
      return {kind: 'unreachable'};
  }
}

function toQueryParameters({center, radiusM}: Circle): Record<string, number> {
  return {lat: center.lat, lon: center.lon, radius: radiusM};
}

export function createHttpApi(baseUrl: string, timeoutMs: number = REQUEST_TIMEOUT_MS): Api {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: timeoutMs,
    validateStatus: null,
    // React Native keeps cookies by default, with which a proxy could link a user's requests.
    withCredentials: false,
  });

  async function sendRequest<Value>(
    config: AxiosRequestConfig,
    parseBody: (body: unknown) => Value | null,
  ): Promise<ApiResult<Value>> {
    const response = await client.request(config).catch(() => null);
    if (!response) {
      return {kind: 'unreachable'};
    }
    if (response.status !== 200) {
      return parseFailure(response);
    }
    const value = parseBody(response.data);
    return value ? {kind: 'ok', value} : {kind: 'unreachable'};
  }

  return {
    fetchPlaces(exactCircle, language) {
      const circle = snapCircle(exactCircle);
      const params = {...toQueryParameters(circle), language};
      return sendRequest({url: '/places', params}, body => parsePlaces(body, circle));
    },
    fetchBuildings(exactCircle) {
      const circle = snapCircle(exactCircle);
      const params = toQueryParameters(circle);
      return sendRequest({url: '/buildings', params}, body => parseBuildings(body, circle));
    },
    fetchSources(placeId, language) {
      const url = `/places/${encodeURIComponent(placeId)}/sources`;
      return sendRequest({url, params: {language}}, parseSources);
    },
    fetchRoute(from, to) {
      // A PositionSample is also a Coordinate; its accuracy and time stay on the phone.
      const data = {from: {lat: from.lat, lon: from.lon}, to: {lat: to.lat, lon: to.lon}};
      return sendRequest({method: 'POST', url: '/route', data}, parseRoute);
    },
  };
}
