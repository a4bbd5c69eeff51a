import type {Coordinate} from '../../models/geo';
import type {Place} from '../../models/place';
import type {PositionSample} from '../../models/pose';
import type {Route} from '../../models/route';
import type {PositionEstimate} from './positionFilter';
import type {GuidanceFailure, Prompt} from './prompts';
import type {RouteProgress} from './routeProgress';

export interface RouteRequest {
  from: Coordinate;
  to: Coordinate;
}

/** Every time is in epoch milliseconds. */
interface StartedSession {
  id: string;
  place: Place;
  startedAt: number;
  /** The prompts that are being spoken, as one utterance. */
  announcement: Prompt[] | null;
}

interface TrackingSession extends StartedSession {
  lastSampleAt: number;
  /** The route that is being requested. */
  routeRequest: RouteRequest | null;
}

export interface RoutingSession extends TrackingSession {
  state: 'routing';
  position: PositionEstimate | null;
}

/** It is rerouting while it has a `routeRequest`. */
export interface ActiveSession extends TrackingSession {
  state: 'active';
  position: PositionEstimate;
  progress: RouteProgress;
  /** Prompts that wait for `announcement` to end. */
  queuedPrompts: Prompt[];
  hasPromptedApproach: boolean;
  /** The number of consecutive accurate samples off the route. */
  offRouteCount: number;
  lastRerouteAt: number;
}

export interface ArrivedSession extends StartedSession {
  state: 'arrived';
}

export interface FailedSession extends StartedSession {
  state: 'failed';
  failure: GuidanceFailure;
}

export type GuidanceSession =
  | {state: 'idle' | 'cancelled'; announcement: null}
  | RoutingSession
  | ActiveSession
  | ArrivedSession
  | FailedSession;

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
