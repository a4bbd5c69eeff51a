import type {Coordinate, LocalFrame, LocalPoint} from './geo';
import type {Place} from './place';
import type {PositionSample} from './pose';
import type {ManeuverType, Route} from './route';

export type TurnType = Exclude<ManeuverType, 'depart' | 'arrive'>;

/** A maneuver that gets a prompt of its own. */
export interface Turn {
  type: TurnType;
  streetName: string | null;
  alongM: number;
}

export interface TrackVertex extends LocalPoint {
  alongM: number;
}

/** A route in metres. Every `alongM` is a distance along it from its start. */
export interface RouteTrack {
  route: Route;
  frame: LocalFrame;
  vertices: TrackVertex[];
  lengthM: number;
  /** The mapped path spans these two; it includes a negligible gap at either end. */
  pathStartM: number;
  pathEndM: number;
  firstStreetName: string | null;
  turns: Turn[];
}

export interface RouteProgress {
  track: RouteTrack;
  alongM: number;
  /** The index of the first turn in `track.turns` that has had no prompt. */
  nextPromptIndex: number;
}

export interface PositionEstimate extends PositionSample {
  /** The number of consecutive samples that were left out. */
  outlierCount: number;
}

export type GuidanceFailure =
  | 'routeNotFound'
  | 'tooFar'
  | 'areaLoading'
  | 'serverUnreachable'
  | 'locationLost'
  | 'locationUnavailable';

export interface Departure {
  bearingDeg: number;
  streetName: string | null;
  /** True when the user must first cross unmapped ground. */
  isOffPath: boolean;
}

export type Prompt =
  | {type: 'departure'; departure: Departure; remainingM: number; isReroute: boolean}
  /** `followsTurn` holds when the previous turn is still ahead. */
  | {type: 'turn'; turn: Turn; distanceM: number; followsTurn: boolean}
  | {type: 'approach'}
  | {type: 'offRoute'}
  | {type: 'arrival'}
  | {type: 'failure'; failure: GuidanceFailure};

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

/** Held in memory only. The route and the remaining distance are in an active one's `progress`. */
export type GuidanceSession =
  | {state: 'idle' | 'cancelled'; announcement: null}
  | RoutingSession
  | ActiveSession
  | ArrivedSession
  | FailedSession;
