import type {Circle, Coordinate} from '../../models/geo';
import type {Building, Place} from '../../models/place';
import type {Route} from '../../models/route';
import type {SourceRecord} from '../../models/source';

export type ApiFailure =
  /** No connection, a timeout, a malformed body, or any refusal that is not listed below. */
  | {kind: 'unreachable'}
  | {kind: 'areaLoading'; retryAfterMs: number}
  | {kind: 'areaNotCovered'}
  | {kind: 'routeNotFound'}
  | {kind: 'routeTooLong'};

export type ApiResult<Value> = {kind: 'ok'; value: Value} | ApiFailure;

export interface AreaContent<Item> {
  /** The snapped circle that the server was asked for. It contains the caller's circle. */
  circle: Circle;
  items: Item[];
  /** The server is still loading part of `circle`. */
  hasPendingTiles: boolean;
}

export interface PlaceSources {
  /** In priority order, and never empty. */
  sources: SourceRecord[];
  hasPendingSources: boolean;
}

/** Yonder's server. No method rejects. */
export interface Api {
  /** `circle.radiusM` is at most 5,600. */
  fetchPlaces(circle: Circle, language: string): Promise<ApiResult<AreaContent<Place>>>;
  /** `circle.radiusM` is at most 1,100. */
  fetchBuildings(circle: Circle): Promise<ApiResult<AreaContent<Building>>>;
  fetchSources(placeId: string, language: string): Promise<ApiResult<PlaceSources>>;
  /** The only call that sends exact coordinates. */
  fetchRoute(from: Coordinate, to: Coordinate): Promise<ApiResult<Route>>;
}
