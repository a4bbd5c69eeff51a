import type {
  ActiveSession,
  GuidanceFailure,
  GuidanceSession,
  RoutingSession,
} from '../../models/guidance';
import type {Place} from '../../models/place';
import type {PositionSample} from '../../models/pose';
import type {Route} from '../../models/route';

export type GuidanceEvent =
  | {type: 'started'; id: string; place: Place; hasLocationPermission: boolean; at: number}
  | {type: 'positionSampled'; sample: PositionSample; at: number}
  | {type: 'clockTicked'; at: number}
  | {type: 'routeReceived'; route: Route}
  | {type: 'failed'; failure: GuidanceFailure}
  | {type: 'announcementEnded'}
  /** The user's word that they are there, for a destination that no path comes near enough to. */
  | {type: 'arrivalConfirmed'}
  | {type: 'cancelled'};

export const IDLE_SESSION: GuidanceSession = {state: 'idle', announcement: null};

export function isTracking(session: GuidanceSession): session is RoutingSession | ActiveSession {
  return session.state === 'routing' || session.state === 'active';
}
